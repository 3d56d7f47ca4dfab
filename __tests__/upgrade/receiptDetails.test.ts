import {buildSlipBlocks} from '../../src/printing/documents/documentLayout';
import {getSlipText} from '../../src/printing/slip/slip';
import {getNextCopy} from '../../src/services/documentCopy.service';
import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';

test('an upgraded shop has no branch phone and no footer', async () => {
  const device = await openReleasedDevice('ownerDevice');

  const branches = await device.listRows('branches');

  expect(branches.map(branch => branch.phone)).toEqual([null, null, null, null]);
  expect(await device.listRows('businesses')).toMatchObject([{receiptFooter: null}]);
});

test('a released sale still reprints with its provisional number', async () => {
  const {session} = await openReleasedDevice('ownerDevice');

  const copy = await getNextCopy(session.database.orm, session, {
    documentType: 'receipt',
    documentId: RELEASED_IDS.sales.split,
  });

  expect(getSlipText(buildSlipBlocks(copy, 'en'))).toContain('Provisional no. BR1-2026-27-P1-2');
});
