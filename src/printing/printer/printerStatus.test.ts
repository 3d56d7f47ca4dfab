import {COMPLETION_REQUEST, PAPER_STATUS_REQUEST, waitForStatusReply} from './printerStatus';

const TIMEOUT_MS = 1;

function createConnection(replyByte: number) {
  return {readBytes: async () => Uint8Array.of(replyByte)};
}

test.each([
  ['paper present', 0x12, PAPER_STATUS_REQUEST],
  ['paper near its end', 0x1e, PAPER_STATUS_REQUEST],
  ['complete', 0x00, COMPLETION_REQUEST],
  ['complete with paper near its end', 0x03, COMPLETION_REQUEST],
])('accepts the reply "%s"', async (_name, replyByte, request) => {
  expect(await waitForStatusReply(createConnection(replyByte), request, TIMEOUT_MS)).toBe(true);
});

test.each([
  ['a late reply to DLE EOT', 0x12],
  ['XON', 0x11],
  ['XOFF', 0x13],
])('does not read %s as completion', async (_name, replyByte) => {
  const connection = createConnection(replyByte);

  expect(await waitForStatusReply(connection, COMPLETION_REQUEST, TIMEOUT_MS)).toBe(false);
});

test.each([0x72, 0x7e, 0x0c])('reads the reply %i as no_paper', async replyByte => {
  const reply = waitForStatusReply(createConnection(replyByte), COMPLETION_REQUEST, TIMEOUT_MS);

  await expect(reply).rejects.toMatchObject({code: 'no_paper'});
});
