<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Torit</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: NotoSansBengali-Regular;
        src: url('../../src/assets/fonts/NotoSansBengali-Regular.ttf');
      }
      @font-face {
        font-family: NotoSansBengali-Bold;
        src: url('../../src/assets/fonts/NotoSansBengali-Bold.ttf');
      }
      @font-face {
        font-family: Ionicons;
        src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./appEntry.tsx"></script>
  </body>
</html>
