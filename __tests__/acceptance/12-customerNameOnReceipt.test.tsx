import {buildCustomer} from '../../dev/fixtures';
import {createTextBlock} from '../../src/printing/slip/slip';
import {openTab, pressButton, selectOption} from '../support/appDriver';
import {completeSale, renderCheckout, setUpShopWithCart} from '../support/checkoutDriver';
import {choosePrinter, countPrintedBlocks} from '../support/printing';
import {openReprint, pressPrintSlip, sharePdf} from '../support/receiptDriver';

const NAME_LINE = 'Buyer’s name: Rafi Traders';

async function sellToCustomer() {
  const {device} = await setUpShopWithCart();
  await device.commitOperation('customer.create', buildCustomer({name: 'Rafi Traders'}));
  await choosePrinter(device, {isAutoPrintEnabled: false});
  await renderCheckout(device);
  await pressButton(/Add customer/);
  await pressButton(/Rafi Traders/);
  await completeSale();
  return device;
}

async function sellAndOpenReprint() {
  const device = await sellToCustomer();
  await pressButton('New sale');
  await openTab('Home');
  await openReprint();
  return device;
}

describe('Acceptance 12: Customer name on receipt', () => {
  describe.each([
    ['after the sale', sellToCustomer],
    ['on a reprint from History', sellAndOpenReprint],
  ])('%s', (_name, openReceipt) => {
    test.each([
      ['58 mm', 384],
      ['80 mm', 576],
    ])('the printed %s slip shows the name', async (format, widthDots) => {
      const device = await openReceipt();

      await selectOption(format);
      const slip = await pressPrintSlip(device);

      expect(slip.widthDots).toBe(widthDots);
      expect(await countPrintedBlocks(slip, createTextBlock(NAME_LINE))).toBe(1);
    });

    test('the A4 PDF shows the name', async () => {
      const device = await openReceipt();

      await selectOption('A4');

      expect(await sharePdf(device)).toMatchObject({
        pageWidthPoints: 595,
        bodyHtml: expect.stringContaining(NAME_LINE),
      });
    });
  });
});
