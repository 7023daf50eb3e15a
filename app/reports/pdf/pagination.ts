import { type Markup, markup } from './markup';

// iOS prints with WebKit, which repeats no table header and numbers no page. So every part of the
// report has a fixed height, and the pages are cut here.

/** A part of the report. Its frame (title, column headers, axis) is repeated on each page it spans. */
export interface Section {
  frameHeightPx: number;
  rowHeightPx: number;
  rowCount: number;
  /** Renders the frame around the rows from `startIndex` up to, but not including, `endIndex`. */
  render(startIndex: number, endIndex: number): Markup;
}

/** A section is not started at the foot of a page with fewer rows than this. */
const MIN_ROW_COUNT = 7;
/** A section with at most this many rows is never split. */
const MAX_UNSPLIT_ROW_COUNT = 14;

export function createFixedSection(heightPx: number, content: Markup): Section {
  return { frameHeightPx: 0, rowHeightPx: heightPx, rowCount: 1, render: () => content };
}

/** The content of each page. */
export function paginateSections(sections: readonly Section[], pageHeightPx: number): Markup[][] {
  const pages: Markup[][] = [];
  let page: Markup[] = [];
  let freeHeightPx = 0;

  for (const { frameHeightPx, rowHeightPx, rowCount, render } of sections) {
    const minRowCount = rowCount <= MAX_UNSPLIT_ROW_COUNT ? rowCount : MIN_ROW_COUNT;
    let startIndex = 0;
    while (startIndex < rowCount) {
      if (frameHeightPx + minRowCount * rowHeightPx > freeHeightPx) {
        page = [];
        pages.push(page);
        freeHeightPx = pageHeightPx;
      }
      const fittingRowCount = Math.floor((freeHeightPx - frameHeightPx) / rowHeightPx);
      const endIndex = Math.min(rowCount, startIndex + fittingRowCount);
      const heightPx = frameHeightPx + (endIndex - startIndex) * rowHeightPx;
      page.push(
        markup`<section style="min-height: ${heightPx}px">${render(startIndex, endIndex)}</section>`,
      );
      freeHeightPx -= heightPx;
      startIndex = endIndex;
    }
  }
  return pages;
}
