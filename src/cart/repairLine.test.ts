import {buildRepairLine} from '../../dev/fixtures';
import {changeOneOffLine} from './cartLines';

test('a repair keeps its claim and its charge when its price is edited', () => {
  const line = {...buildRepairLine('claim', 1_500_00), id: 'line'};

  expect(
    changeOneOffLine(line, {name: 'Screen', priceMinor: 1_400_00, vatRatePct: 15}),
  ).toMatchObject({
    claimId: 'claim',
    listPriceMinor: 1_500_00,
    unitPriceMinor: 1_400_00,
  });
});
