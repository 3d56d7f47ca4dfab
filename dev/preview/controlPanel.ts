import type {PrinterFault} from '../fakes/fakePrinter';

function getElement<ElementType extends HTMLElement>(selector: string): ElementType {
  const element = document.querySelector<ElementType>(selector);
  if (!element) {
    throw new Error(`no element matches selector ${selector}`);
  }
  return element;
}

const appFrame = getElement<HTMLIFrameElement>('iframe');

function applySwitches(): void {
  const [width, height] = getElement<HTMLSelectElement>('#screen-size').value.split('x');
  appFrame.style.width = `${width}px`;
  appFrame.style.height = `${height}px`;
  const controls = appFrame.contentWindow?.previewControls;
  controls?.setConnected(!getElement<HTMLInputElement>('#offline').checked);
  controls?.camera.setPermissionGranted(!getElement<HTMLInputElement>('#camera-denied').checked);
  const printerFault = getElement<HTMLSelectElement>('#printer-fault').value;
  controls?.printer.setFault(printerFault ? (printerFault as PrinterFault) : null);
}

getElement('aside').addEventListener('change', applySwitches);
appFrame.addEventListener('load', applySwitches);

getElement('#scan-form').addEventListener('submit', event => {
  event.preventDefault();
  appFrame.contentWindow?.previewControls.camera.scanCode(
    getElement<HTMLInputElement>('#scanned-code').value,
  );
});
