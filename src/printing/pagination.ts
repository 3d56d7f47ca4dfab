/** Printed rows can be slightly taller than measured ones, and must not overflow their page. */
const PAGE_FILL_FRACTION = 0.97;
const CSS_PIXELS_PER_POINT = 96 / 72;

// Source text, because it runs in the PDF renderer and Hermes cannot serialize a function.
const PAGINATION_SOURCE = `
/** Returns the blocks and table rows that begin a page. */
function findPageStarts(pageHeight) {
  const pageStarts = [];
  let pageTop = 0;
  for (const block of document.body.children) {
    const parts = block.tHead ? [...block.tBodies[0].rows] : [block];
    parts.forEach((part, index) => {
      const element = index === 0 ? block : part;
      const {top} = element.getBoundingClientRect();
      if (top > pageTop && part.getBoundingClientRect().bottom > pageTop + pageHeight) {
        pageStarts.push(element);
        pageTop = index === 0 ? top : top - block.tHead.offsetHeight;
      }
    });
  }
  return pageStarts;
}

/** Gives every part of a split table the columns, and so the row heights, that were measured. */
function fixColumnWidths(header) {
  const cells = [...header.rows[0].cells];
  const widths = cells.map(cell => cell.getBoundingClientRect().width);
  cells.forEach((cell, index) => (cell.style.width = widths[index] + 'px'));
  header.parentElement.style.tableLayout = 'fixed';
}

/** Moves firstRow and the rows after it to a new table with the same header, and returns it. */
function splitTable(firstRow) {
  const table = firstRow.closest('table');
  const newTable = table.cloneNode(false);
  newTable.append(table.tHead.cloneNode(true));
  newTable.createTBody().append(...[...table.rows].slice(firstRow.rowIndex));
  table.after(newTable);
  return newTable;
}

function paginateBody(pageHeight) {
  document.querySelectorAll('thead').forEach(fixColumnWidths);
  for (const element of findPageStarts(pageHeight).reverse()) {
    const block = element.matches('tr') ? splitTable(element) : element;
    block.style.pageBreakBefore = 'always';
  }
}`;

/**
 * Returns a script that splits each table directly inside `body` into one table per page, because
 * WebKit prints a `thead` only once and cuts rows at page breaks.
 */
export function buildPaginationScript(pageHeightPoints: number): string {
  const pageHeightPixels = pageHeightPoints * CSS_PIXELS_PER_POINT * PAGE_FILL_FRACTION;
  return `<script>${PAGINATION_SOURCE}
// A layout requests the fonts, which makes the load event wait for them.
document.body.getBoundingClientRect();
addEventListener('load', () => paginateBody(${pageHeightPixels}));
</script>`;
}
