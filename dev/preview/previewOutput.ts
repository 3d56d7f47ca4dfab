import type {FakeSharedFile} from '../fakes/fakeFiles';

/** Adds `element` to the control panel, if the app is framed by it. */
export function showOutput(element: HTMLElement): void {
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
