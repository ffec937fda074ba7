import { buildSpacer } from '@/ui/documents/layout/blocks';
import { paginateRows, type RowGroup } from '@/ui/documents/layout/pagination';

const AREA = { width: 500, firstPageHeight: 60, laterPageHeight: 100 };
const CONTINUATION_HEIGHT = 5;

function buildGroup(...rowHeights: number[]): RowGroup {
  return { rows: rowHeights.map(buildSpacer), continuation: buildSpacer(CONTINUATION_HEIGHT) };
}

function listPageRowHeights(...groups: RowGroup[]) {
  return paginateRows(groups, AREA).map((rows) =>
    rows.map((row) => row.estimateHeight(AREA.width)),
  );
}

describe('paginateRows', () => {
  it('fills a page to its exact height', () => {
    expect(listPageRowHeights(buildGroup(30, 30))).toEqual([[30, 30]]);
  });

  it('starts each later page of a split group with its continuation', () => {
    expect(listPageRowHeights(buildGroup(50, 50, 50))).toEqual([
      [50],
      [CONTINUATION_HEIGHT, 50],
      [CONTINUATION_HEIGHT, 50],
    ]);
  });

  it('moves a group to the next page whole when little room is left', () => {
    expect(listPageRowHeights(buildGroup(40), buildGroup(15, 15))).toEqual([[40], [15, 15]]);
  });

  it('splits a group rather than leave much of a page blank', () => {
    expect(listPageRowHeights(buildGroup(10), buildGroup(30, 30))).toEqual([
      [10, 30],
      [CONTINUATION_HEIGHT, 30],
    ]);
  });

  it('leaves the first page to its header when the first row does not fit', () => {
    expect(listPageRowHeights(buildGroup(80))).toEqual([[], [80]]);
  });

  it('gives a row that is taller than a page a page of its own', () => {
    expect(listPageRowHeights(buildGroup(50), buildGroup(150), buildGroup(10))).toEqual([
      [50],
      [150],
      [10],
    ]);
  });
});
