<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Torit preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 24px;
        margin: 0;
        background: #cbd5e1;
        color: #0f172a;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: 844px;
        max-width: 100vw;
        max-height: 100vh;
        border: 0;
        background: #f8fafc;
      }
      aside {
        display: grid;
        gap: 12px;
        width: 300px;
        padding: 16px 0;
      }
      h1 {
        margin: 0;
        font-size: 18px;
      }
      #output {
        display: grid;
        gap: 8px;
        max-height: 60vh;
        overflow: auto;
      }
      #output > * {
        max-width: 100%;
      }
    </style>
  </head>
  <body>
    <iframe title="Torit" src="./app.html"></iframe>
    <aside>
      <h1>Torit preview</h1>
      <span>The terminal lists the demo emails and prints each sign-in and SMS code.</span>
      <label
        >Screen
        <select id="screen-size">
          <option value="390x844">Phone, 390 × 844</option>
          <option value="360x640">Small phone, 360 × 640</option>
          <option value="1024x768">Tablet, 1024 × 768</option>
        </select>
      </label>
      <label><input id="offline" type="checkbox" /> Offline</label>
      <label><input id="camera-denied" type="checkbox" /> Camera denied</label>
      <label
        >Printer
        <select id="printer-fault">
          <option value="">Working</option>
          <option value="bluetooth_off">Bluetooth off</option>
          <option value="permission_denied">Permission denied</option>
          <option value="not_paired">Not paired</option>
          <option value="no_paper">No paper</option>
          <option value="unreachable">Unreachable</option>
          <option value="disconnected">Disconnects in mid-print</option>
        </select>
      </label>
      <form id="scan-form">
        <input id="scanned-code" aria-label="Code to scan" placeholder="IMEI or barcode" required />
        <button>Scan</button>
      </form>
      <strong>Printed slips and shared files</strong>
      <div id="output"></div>
    </aside>
    <script type="module" src="./controlPanel.ts"></script>
  </body>
</html>
