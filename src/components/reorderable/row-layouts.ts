const ESTIMATED_ROW_HEIGHT = 76;

export interface RowLayout {
  index: number;
  offset: number;
  length: number;
}

/**
 * Row offsets from measured heights, with an estimate for rows that have not been rendered.
 * Without offsets a `FlatList` must render every row above the one that it scrolls to.
 */
export class RowLayouts {
  private readonly heightsByKey = new Map<string, number>();
  private headerHeight = 0;
  private cache: { keys: readonly string[]; layouts: RowLayout[] } | null = null;

  setHeaderHeight(height: number): void {
    this.headerHeight = height;
    this.cache = null;
  }

  setRowHeight(key: string, height: number): void {
    // A row of a hidden screen reports a height of 0.
    if (height > 0) this.heightsByKey.set(key, height);
    this.cache = null;
  }

  getLayout(keys: readonly string[], index: number): RowLayout {
    if (this.cache?.keys !== keys) this.cache = { keys, layouts: this.buildLayouts(keys) };
    return this.cache.layouts[index] ?? { index, offset: 0, length: 0 };
  }

  private buildLayouts(keys: readonly string[]): RowLayout[] {
    let endOffset = this.headerHeight;
    return keys.map((key, index) => {
      const length = this.heightsByKey.get(key) ?? ESTIMATED_ROW_HEIGHT;
      endOffset += length;
      return { index, offset: endOffset - length, length };
    });
  }
}
