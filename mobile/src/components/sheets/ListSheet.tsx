import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ComponentProps, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { readingOrderProps, useReadingOrder } from '@/hooks/useReadingOrder';
import { space, useTextScale } from '@/theme';
import { Remark } from '../ui/Remark';
import { SheetFrame } from './SheetFrame';

const TALLEST = 520;
/** Enough for a row whose name takes two lines. */
const ROW_HEIGHT = 84;

function OrderedCell({ index, ...rest }: ViewProps & { index: number; ref: Ref<View> }) {
  return <View {...rest} {...readingOrderProps(index, String(index))} />;
}

interface Props<Item> extends Omit<ComponentProps<typeof SheetFrame>, 'children' | 'holdsList'> {
  hint: string;
  items: readonly Item[];
  /** The rows are drawn again when this changes. */
  chosen: unknown;
  renderItem: ListRenderItem<Item>;
}

/** A sheet with a list to choose from, of any length. */
export function ListSheet<Item extends { id: string }>({
  hint,
  items,
  chosen,
  renderItem,
  ...frame
}: Props<Item>) {
  const afterLayout = useReadingOrder();
  const height = Math.min(TALLEST, items.length * ROW_HEIGHT * useTextScale());
  return (
    <SheetFrame {...frame} holdsList>
      <View style={styles.hint}>
        <Remark text={hint} />
      </View>
      {items.length > 0 && (
        <View style={[styles.list, { height }]}>
          <FlashList
            data={items}
            extraData={chosen}
            keyExtractor={({ id }) => id}
            CellRendererComponent={OrderedCell}
            onCommitLayoutEffect={afterLayout}
            renderItem={renderItem}
          />
        </View>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  list: { flexShrink: 1 },
});
