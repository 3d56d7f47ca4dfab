import {screen, waitFor} from '@testing-library/react-native';
import type {FakeDevice} from '../../dev/devices';
import {pressButton} from './appDriver';

/** Waits until the printer has printed `slipCount` slips and the job has ended. Returns the last. */
export async function waitForPrintedSlip({printer}: FakeDevice, slipCount = 1) {
  await waitFor(() => expect(printer.printedSlips.length).toBe(slipCount), {timeout: 60_000});
  await waitFor(() => expect(printer.hasOpenConnection()).toBe(false));
  return printer.printedSlips[slipCount - 1];
}

export async function pressPrintSlip(device: FakeDevice, buttonName = 'Print') {
  const slipCount = device.printer.printedSlips.length + 1;
  await pressButton(buttonName);
  return waitForPrintedSlip(device, slipCount);
}

/** Returns the shared PDF with the body of its HTML, which excludes the embedded fonts. */
export async function sharePdf({files}: FakeDevice) {
  const fileIndex = files.sharedFiles.length;
  await pressButton(/share PDF/i);
  await waitFor(() => expect(files.sharedFiles.length).toBe(fileIndex + 1));
  await waitFor(() =>
    expect(screen.queryByRole('button', {name: /share PDF/i, busy: true})).toBeNull(),
  );
  const {fileName, pdfRequest} = files.sharedFiles[fileIndex];
  return {
    fileName,
    pageWidthPoints: pdfRequest?.pageWidthPoints,
    bodyHtml: pdfRequest?.html.split('<body>')[1],
  };
}

/** Waits for a slip preview whose text matches `pattern`, and returns the text. */
export async function findPreviewText(pattern: RegExp = /./): Promise<string> {
  return (await screen.findByRole('img', {name: pattern})).props['aria-label'];
}

/** Opens, from Home, the receipt of the sale whose row in History matches `rowPattern`. */
export async function openReprint(rowPattern: RegExp = /BR1-/) {
  await pressButton(/History/);
  await pressButton(rowPattern);
  await pressButton(/^Reprint/);
  await screen.findByRole('heading', {name: 'Receipt'});
}
