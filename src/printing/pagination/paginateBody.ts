// Runs in the PDF renderer's web view and not in the app, which embeds the compiled script.json.
// After a change, run `npm run pagination-script`.
//
// WebKit prints a `thead` only once, cuts rows at page breaks and cannot number pages. This script
// therefore chooses the page breaks, and repeats the table header and the `.page-header` after each.

/** A shorter section moves to the next page whole. */
const MAX_UNBROKEN_PAGE_FRACTION = 1 / 3;

/** The smallest unit that a page break does not divide. */
interface Fragment {
  element: HTMLElement;
  /** Where a page that begins with this fragment would begin, a repeated `thead` included. */
  top: number;
  bottom: number;
}

function measureFragment(element: HTMLElement): Fragment {
  const {top, bottom} = element.getBoundingClientRect();
  return {element, top, bottom};
}

function listChildren(element: HTMLElement): HTMLElement[] {
  return [...element.querySelectorAll<HTMLElement>(':scope > :not(script)')];
}

/** The table itself stands for its first row, so that the row stays with the header. */
function listTableFragments(table: HTMLTableElement, headerHeight: number): Fragment[] {
  return [...table.tBodies[0].rows].map(measureFragment).map(({element, top, bottom}, index) => ({
    element: index === 0 ? table : element,
    top: top - headerHeight,
    bottom,
  }));
}

function listFragments(pageHeight: number): Fragment[] {
  return listChildren(document.body).flatMap(block => {
    if (block instanceof HTMLTableElement && block.tHead && block.tBodies[0]?.rows.length) {
      return listTableFragments(block, block.tHead.offsetHeight);
    }
    const isBreakable =
      block.matches('section') && block.offsetHeight > pageHeight * MAX_UNBROKEN_PAGE_FRACTION;
    return (isBreakable ? listChildren(block) : [block]).map(measureFragment);
  });
}

/** Returns the elements that begin the second and later pages. */
function findPageStarts(pageHeight: number, pageHeaderHeight: number): HTMLElement[] {
  const fragments = listFragments(pageHeight);
  const pageStarts: HTMLElement[] = [];
  let startIndex = 0;
  let pageBottom = pageHeight;
  fragments.forEach(({element, bottom}, index) => {
    if (index > startIndex && bottom > pageBottom) {
      const movesPrevious =
        element.closest('.keep-with-previous') !== null && index - 1 > startIndex;
      startIndex = movesPrevious ? index - 1 : index;
      pageStarts.push(fragments[startIndex].element);
      pageBottom = fragments[startIndex].top - pageHeaderHeight + pageHeight;
    }
  });
  return pageStarts;
}

/** Gives every part of a split table the columns, and so the row heights, that were measured. */
function fixColumnWidths(table: HTMLTableElement): void {
  const cells = [...table.rows[0].cells];
  const widths = cells.map(cell => cell.getBoundingClientRect().width);
  cells.forEach((cell, index) => (cell.style.width = `${widths[index]}px`));
  table.style.tableLayout = 'fixed';
}

/** Moves `firstRow` and the rows after it to a new table with the same header, and returns it. */
function splitTable(firstRow: HTMLTableRowElement): HTMLTableElement {
  const table = firstRow.closest('table') as HTMLTableElement;
  const newTable = table.cloneNode(false) as HTMLTableElement;
  newTable.append(table.createTHead().cloneNode(true));
  newTable.createTBody().append(...[...table.rows].slice(firstRow.rowIndex));
  table.after(newTable);
  return newTable;
}

/** Inserts a copy of `pageHeader` before `block`, and returns the copy. */
function repeatPageHeader(pageHeader: HTMLElement, block: HTMLElement): HTMLElement {
  const copy = pageHeader.cloneNode(true) as HTMLElement;
  block.before(copy);
  return copy;
}

/** Appends "2/3" to each page header, in the ten digits of its `data-digits`. */
function appendPageNumbers(): void {
  document.querySelectorAll<HTMLElement>('.page-header').forEach((header, index, headers) => {
    const {digits = '0123456789'} = header.dataset;
    header.append(` ${index + 1}/${headers.length}`.replace(/\d/g, digit => digits[Number(digit)]));
  });
}

function paginateBody(pageHeight: number): void {
  const pageHeader = document.querySelector<HTMLElement>('.page-header');
  [...document.querySelectorAll('table')].filter(table => table.tHead).forEach(fixColumnWidths);
  for (const element of findPageStarts(pageHeight, pageHeader?.offsetHeight ?? 0).reverse()) {
    const block = element instanceof HTMLTableRowElement ? splitTable(element) : element;
    const firstElement = pageHeader ? repeatPageHeader(pageHeader, block) : block;
    firstElement.style.pageBreakBefore = 'always';
  }
  appendPageNumbers();
}

const pageHeightPixels = Number(document.currentScript?.dataset.pageHeight);
// A layout requests the fonts, which makes the load event wait for them.
document.body.getBoundingClientRect();
window.addEventListener('load', () => paginateBody(pageHeightPixels));
