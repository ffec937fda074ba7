import { sumBy } from 'es-toolkit/math';

import type { Block } from './blocks';

// The app breaks the pages itself. iOS prints with WebKit, which neither repeats a <thead> nor
// keeps a <tr> whole, and a script cannot measure the rows because Android prints without scripts.

/** The share of a page that may stay blank so that a group starts on the next one. */
const MAX_BLANK_SHARE = 1 / 4;

export interface RowGroup {
  rows: Block[];
  /** Precedes the group's rows on each page after its first. */
  continuation?: Block;
}

/** The room for rows. */
interface PageArea {
  width: number;
  firstPageHeight: number;
  laterPageHeight: number;
}

/** Returns the rows of each page. The first page has none when its header leaves no room. */
export function paginateRows(groups: readonly RowGroup[], area: PageArea): Block[][] {
  const pages: Block[][] = [];
  let pageRows: Block[] = [];
  let remainingHeight = area.firstPageHeight;

  function startPage(continuation?: Block): void {
    pages.push(pageRows);
    pageRows = continuation ? [continuation] : [];
    remainingHeight = area.laterPageHeight - (continuation?.estimateHeight(area.width) ?? 0);
  }

  for (const { rows, continuation } of groups) {
    const measuredRows = rows.map((row) => ({ row, height: row.estimateHeight(area.width) }));
    const groupHeight = sumBy(measuredRows, ({ height }) => height);
    const isNearPageEnd = remainingHeight <= area.laterPageHeight * MAX_BLANK_SHARE;

    measuredRows.forEach(({ row, height }, index) => {
      const requiredHeight = index === 0 && isNearPageEnd ? groupHeight : height;
      if (requiredHeight > remainingHeight) startPage(index > 0 ? continuation : undefined);
      pageRows.push(row);
      remainingHeight -= height;
    });
  }
  return [...pages, pageRows];
}
