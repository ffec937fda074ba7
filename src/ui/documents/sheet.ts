import type { UnitSystem } from '@/domain/units';
import { joinDetails } from '@/ui/format/phrases';

import { buildStack, type Block, type OptionalBlock } from './layout/blocks';
import { html, type Markup } from './layout/html';
import { paginateRows, type RowGroup } from './layout/pagination';
import {
  buildFirstPageHeader,
  buildLaterPageHeader,
  buildPageFooter,
  buildSignOff,
  type SheetHeading,
} from './page-frame';
import { getContentSize } from './paper';
import { renderStyles, type StyleOptions } from './styles';

const SECTION_GAP = 12;

export interface SheetOptions extends StyleOptions {
  unitSystem: UnitSystem;
  printedAt: Date;
}

interface SheetContent extends SheetHeading {
  /** Stands between the first page's header and the table. */
  introduction?: OptionalBlock[];
  tableHeader: Block;
  groups: RowGroup[];
  signOffCaptions: string[];
}

/** Joins `block` to the last row, so that it never stands alone on a page. */
function appendToLastRow(groups: readonly RowGroup[], block: Block): RowGroup[] {
  const lastRow = groups.at(-1)?.rows.at(-1);
  return groups.map((group) => ({
    ...group,
    rows: group.rows.map((row) => (row === lastRow ? buildStack([row, block], SECTION_GAP) : row)),
  }));
}

function renderPages(content: SheetContent, { paper, printedAt }: SheetOptions): Markup[] {
  const { introduction = [], tableHeader, groups, signOffCaptions } = content;
  const { width, height } = getContentSize(paper);
  const firstHeader = buildStack(
    [buildFirstPageHeader(content, printedAt), ...introduction],
    SECTION_GAP,
  );
  const laterHeader = buildLaterPageHeader(content, printedAt);

  // The footer is equally tall whatever its page number.
  function calculateRowsHeight(header: Block): number {
    const frame = buildStack([header, tableHeader, buildPageFooter(1, 1)], SECTION_GAP);
    return height - frame.estimateHeight(width);
  }

  const pages = paginateRows(appendToLastRow(groups, buildSignOff(signOffCaptions)), {
    width,
    firstPageHeight: calculateRowsHeight(firstHeader),
    laterPageHeight: calculateRowsHeight(laterHeader),
  });

  return pages.map((rows, index) => {
    const headers = [index === 0 ? firstHeader : laterHeader, rows.length > 0 && tableHeader];
    return html`<section class="page">
      <div class="page-content">
        <header>${buildStack(headers, SECTION_GAP).markup}</header>
        <div class="rows">${rows.map((row) => row.markup)}</div>
        <footer>${buildPageFooter(index + 1, pages.length).markup}</footer>
      </div>
    </section>`;
  });
}

/** Returns a complete HTML document. Its security policy forbids scripts and external resources. */
export function renderSheet(content: SheetContent, options: SheetOptions): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <title>${joinDetails(content.plan.name, content.sheetName)}</title>
        ${renderStyles(options)}
      </head>
      <body>
        ${renderPages(content, options)}
      </body>
    </html>`.source;
}
