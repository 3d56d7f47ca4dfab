import {setUpShop} from '../../__tests__/support/fakeShop';
import {choosePrinter} from '../../__tests__/support/printing';
import {createReceipt} from '../../dev/sampleDocuments';
import {stockBulkLine} from '../../dev/sampleDocuments/sampleShop';
import {dismissPrintFailure, enqueuePrint, selectLastFailedJob} from './printQueueSlice';
import {createSessionStore} from './store';

/** The job fails, because no printer is chosen. */
async function setUpFailedJob() {
  const {device} = await setUpShop();
  const reference = await createReceipt(device, [await stockBulkLine(device, 1)]);
  const request = {reference, format: '58mm', language: 'bn'} as const;
  const {dispatch} = await createSessionStore(device.session);
  await dispatch(enqueuePrint(request));
  return {device, request, dispatch};
}

async function getFailedJobAfterRestart({session}) {
  return selectLastFailedJob((await createSessionStore(session)).getState());
}

test('a failed job survives a restart', async () => {
  const {device, request} = await setUpFailedJob();

  expect(await getFailedJobAfterRestart(device)).toEqual({request, status: 'failed'});
});

test('a dismissed job stays dismissed', async () => {
  const {device, request, dispatch} = await setUpFailedJob();

  await dispatch(dismissPrintFailure(request.reference));

  expect(await getFailedJobAfterRestart(device)).toBeUndefined();
});

test('a job that printed on a retry is not restored', async () => {
  const {device, request, dispatch} = await setUpFailedJob();
  await choosePrinter(device);

  await dispatch(enqueuePrint(request));

  expect(await getFailedJobAfterRestart(device)).toBeUndefined();
});

test('a job that a restart interrupts is restored as failed', async () => {
  const {device, request, dispatch} = await setUpFailedJob();
  await dispatch(dismissPrintFailure(request.reference));
  await choosePrinter(device);

  const printing = dispatch(enqueuePrint(request));

  expect(await getFailedJobAfterRestart(device)).toEqual({request, status: 'failed'});
  await printing;
});
