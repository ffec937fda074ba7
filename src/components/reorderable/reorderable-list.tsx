import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useListPadding } from '@/components/layout/scroll-content';
import { playHaptic } from '@/ui/feedback';
import { ANIMATION_DURATION_MS, FLOATING_SHADOW } from '@/ui/tokens';

import { RowLayouts } from './row-layouts';

/** The screen gutter plus the handle. */
const DRAG_AREAS = { left: { left: 0, width: 88 }, right: { right: 0, width: 68 } };
const DROP_ANIMATION = { damping: 30, stiffness: 400 };

export interface ReorderableListRef {
  scrollToRow: (index: number) => void;
}

export type RenderRow<Row> = RenderItem<Row>;

interface ReorderableListProps<Row> {
  ref: Ref<ReorderableListRef>;
  rows: Row[];
  getRowKey: (row: Row) => string;
  renderRow: RenderRow<Row>;
  /** `position` is one-based. */
  onMove: (row: Row, position: number) => void;
  handleSide: 'left' | 'right';
  header: ReactElement;
  footer?: ReactElement;
}

export function ReorderableList<Row>({
  ref,
  rows,
  getRowKey,
  renderRow,
  onMove,
  handleSide,
  header,
  footer,
}: ReorderableListProps<Row>): ReactElement {
  const listPadding = useListPadding();
  const listRef = useRef<FlatList<Row>>(null);
  const [rowLayouts] = useState(() => new RowLayouts());
  const [isDragging, setIsDragging] = useState(false);
  const rowKeys = rows.map(getRowKey);

  useImperativeHandle(ref, () => ({
    scrollToRow(index) {
      const scrollToOffset = (): void => {
        const { offset } = rowLayouts.getLayout(rowKeys, index);
        listRef.current?.scrollToOffset({ offset, animated: false });
      };
      scrollToOffset();
      // The first offset is an estimate until the rows above the target have been measured.
      setTimeout(scrollToOffset, ANIMATION_DURATION_MS);
    },
  }));

  const renderMeasuredRow: RenderRow<Row> = (params) => (
    <View
      style={params.isActive && styles.draggedRow}
      onLayout={({ nativeEvent }) =>
        rowLayouts.setRowHeight(getRowKey(params.item), nativeEvent.layout.height)
      }
    >
      {renderRow(params)}
    </View>
  );

  return (
    <DraggableFlatList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderMeasuredRow}
      getItemLayout={(_rows, index) => rowLayouts.getLayout(rowKeys, index)}
      activationDistance={5}
      // The drag gesture activates before a scroll does, so it is limited to the handles' side.
      dragHitSlop={DRAG_AREAS[handleSide]}
      animationConfig={DROP_ANIMATION}
      onDragBegin={() => {
        playHaptic();
        setIsDragging(true);
      }}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        const row = rows[from];
        if (row && from !== to) onMove(row, to + 1);
      }}
      initialNumToRender={8}
      maxToRenderPerBatch={8}
      // Every mounted row has animated values, so the window is small. It grows during a drag,
      // because the dragged row would unmount once its origin had scrolled out of the window.
      windowSize={isDragging ? 11 : 3}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => rowLayouts.setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListFooterComponent={footer}
      containerStyle={styles.list}
      contentContainerStyle={listPadding}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, draggedRow: { boxShadow: FLOATING_SHADOW } });
