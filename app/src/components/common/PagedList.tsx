import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { LoadingState, QueryState, type ReadStatus } from './States';

interface PagedListProps<Item> {
  /** From `usePagedRead`, or from `useRead` together with `items`. */
  query: ReadStatus<unknown> & {
    hasNextPage?: boolean;
    isFetching: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => Promise<unknown>;
  };
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement | null;
  /** A quiet line above the rows that says what they are, or how they are ordered. */
  caption?: string;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

export function PagedList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  empty,
  header,
  caption,
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  };
  const pull = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.peach}
      colors={[colors.tealFill]}
    />
  );
  // A browser has no pull gesture.
  const refreshButton = Platform.OS === 'web' && (
    <IconButton
      plain
      tone="teal"
      icon="refresh"
      label={t('common.refresh')}
      disabled={isRefreshing}
      onPress={refresh}
    />
  );
  const moreButton = query.hasNextPage && (
    <Button variant="quiet" label={t('common.showMore')} onPress={loadMore} />
  );

  if (items.length === 0 || query.error?.kind === 'refused') {
    return (
      <ScrollView
        refreshControl={pull}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.blank}
      >
        {header}
        <QueryState query={query}>
          {() => (
            <>
              {empty}
              <Row justify="center">{moreButton || refreshButton}</Row>
            </>
          )}
        </QueryState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          <Row style={styles.captionLine}>
            <Stack grow>
              {caption ? (
                <AppText variant="small" color="muted" style={styles.caption}>
                  {caption}
                </AppText>
              ) : null}
            </Stack>
            {refreshButton}
          </Row>
        </>
      }
      ListFooterComponent={<>{query.isFetchingNextPage ? <LoadingState /> : moreButton}</>}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={pull}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  blank: { flexGrow: 1, gap: space.md, padding: space.lg },
  header: { paddingTop: space.md },
  gap: { height: space.md },
  captionLine: { minHeight: space.md, marginRight: -space.sm },
  caption: { paddingVertical: space.md },
});
