import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { ASIDE_WIDTH, getColumnStyle, ScreenFrame, type ScreenFrameProps } from './screen';
import { SPACE, useIsWideLayout } from './theme';

const DEFAULT_VISIBLE_ITEM_COUNT = 7;

export interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Stays in place above the list. */
  toolbar?: ReactNode;
  /** When it changes, the list starts again from its top, and renders only the first items. */
  resetKey?: string;
  /** Scrolls with the list, above its first item. */
  header?: ReactNode;
  /** Beside the list in the wide layout, and above `header` on a phone. */
  aside?: ReactNode;
  items: readonly Item[];
  /** How many items fill a phone's screen below the header. The first frame renders no more. */
  visibleItemCount?: number;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyState?: ReactElement | null;
}

function ListItem<Item>({ item, renderItem }: Pick<ListScreenProps<Item>, 'renderItem'> & { item: Item }) {
  return renderItem(item);
}

/** Otherwise each batch that the list adds while it scrolls may render the mounted items again. */
const MemoizedListItem = memo(ListItem) as typeof ListItem;

/** A screen around a virtualized list. Use it for anything that grows with the account. */
export function ListScreen<Item>({
  toolbar,
  resetKey,
  header,
  aside,
  items,
  visibleItemCount = DEFAULT_VISIBLE_ITEM_COUNT,
  getKey,
  renderItem,
  emptyState,
  ...frameProps
}: ListScreenProps<Item>) {
  const isAsideBeside = useIsWideLayout() && Boolean(aside);
  const width = frameProps.width ?? (aside ? 'wide' : 'narrow');
  const inlineAside = isAsideBeside ? null : aside;
  return (
    <ScreenFrame {...frameProps} width={width} hasAside={isAsideBeside}>
      {toolbar ? <View style={[styles.toolbar, getColumnStyle(width)]}>{toolbar}</View> : null}
      <View style={[styles.panes, isAsideBeside && getColumnStyle(width)]}>
        {isAsideBeside && (
          <ScrollView style={styles.aside} contentContainerStyle={styles.listContent}>
            {aside}
          </ScrollView>
        )}
        <FlatList
          key={resetKey}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => <MemoizedListItem item={item} renderItem={renderItem} />}
          ListHeaderComponent={
            inlineAside || header ? (
              <Stack>
                {inlineAside}
                {header}
              </Stack>
            ) : null
          }
          ListEmptyComponent={emptyState}
          initialNumToRender={isAsideBeside ? DEFAULT_VISIBLE_ITEM_COUNT : visibleItemCount}
          maxToRenderPerBatch={visibleItemCount}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={[styles.listContent, getColumnStyle(width)]}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  panes: { flex: 1, flexDirection: 'row' },
  aside: { flexGrow: 0, flexBasis: ASIDE_WIDTH },
  list: { flex: 1 },
  listContent: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
});
