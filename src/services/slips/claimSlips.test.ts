import {setUpShopWithRepair, setUpShopWithSoldChargers} from '../../../__tests__/support/claimShop';
import {getDocumentText} from '../../../__tests__/support/documents';

test('the slip of an outside device has its owner, serial and charge', async () => {
  const {device, claimId} = await setUpShopWithRepair();

  expect(await getDocumentText(device, 'claimSlip', claimId)).toMatch(
    /Repair Slip.*Karim Uddin.*01812-345678.*Oppo A17.*IMEI 352099001761481.*৳1,500.00.*To be paid/s,
  );
});

test('the claim slip of bulk goods has the invoice and the pieces', async () => {
  const {device, claimPayload} = await setUpShopWithSoldChargers();
  await device.commitOperation('rma.create', claimPayload);

  expect(await getDocumentText(device, 'claimSlip', claimPayload.id)).toMatch(
    /Under warranty.*BR1-2026-27-000001.*Wall charger.*2 pcs/s,
  );
});

test('the replacement slip of bulk goods keeps the warranty date', async () => {
  const {device, claimPayload} = await setUpShopWithSoldChargers();
  await device.commitOperation('rma.replacePieces', claimPayload);

  expect(await getDocumentText(device, 'replacementSlip', claimPayload.id)).toMatch(
    /Given in its place.*Wall charger.*2 pcs.*Warranty until 07\/07\/2028/s,
  );
});
