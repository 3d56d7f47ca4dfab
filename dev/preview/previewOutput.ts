import type {Raster} from '../../src/printing/slip/slipRaster';
import type {FakeSharedFile} from '../fakes/fakeFiles';
import {convertRasterToRgba} from '../fakes/rasterPixels';

/** Adds `element` to the control panel, if the app is framed by it. */
function showOutput(element: HTMLElement): void {
  window.parent.document.querySelector('#output')?.prepend(element);
}

/** A PDF opens as the HTML that a phone would convert; any other file downloads. */
export function showSharedFile({fileName, content, pdfRequest}: FakeSharedFile): void {
  const link = document.createElement('a');
  link.textContent = fileName;
  if (pdfRequest) {
    link.href = URL.createObjectURL(new Blob([content], {type: 'text/html;charset=utf-8'}));
    link.target = '_blank';
  } else {
    link.href = URL.createObjectURL(content);
    link.download = fileName;
  }
  showOutput(link);
}

export function showPrintedSlip(slip: Raster): void {
  const {widthDots: width, heightDots: height} = slip;
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  canvas.getContext('2d')?.putImageData(new ImageData(convertRasterToRgba(slip), width), 0, 0);
  showOutput(Object.assign(new Image(), {src: canvas.toDataURL(), alt: 'Printed slip'}));
}
