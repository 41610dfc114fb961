import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';
import { ActivityIndicator, Platform, Text, View } from 'react-native';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { Button } from './Button';
import { Notice } from './Notice';
import { EmptyState, QueryView } from './states';
import { useErrorText } from './useErrorText';

// A browser has no pull to refresh.
const HAS_REFRESH_BUTTON = Platform.OS === 'web';
// Left on, FlashList keeps its place and so hides rows that arrive at the top.
const SHOW_NEW_ROWS = { disabled: true };
const byId = (item) => item.id;

/** The rows of an infinite query's pages, or of a plain `{items}` answer. */
export const itemsOf = (data) => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];

export function PagedList({
  query,
  items,
  renderItem,
  keyOf = byId,
  empty,
  header,
  summary,
  flush,
  refreshable = true,
  ...rest
}) {
  const t = useT();
  const errorText = useErrorText();
  const [refreshing, setRefreshing] = useState(false);
  const { currentData } = query;
  const rows = useMemo(() => items ?? itemsOf(currentData), [items, currentData]);
  const loaded = currentData !== undefined;
  const nextPageFailed = query.isFetchNextPageError;

  async function refresh() {
    if (query.isUninitialized) return;
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }
  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !nextPageFailed) query.fetchNextPage();
  }
  const failure = (retry) => (
    <Notice
      tone="warning"
      className="m-3"
      text={errorText(query.error)}
      action={{ label: t('kit.retry'), busy: query.isFetching, onPress: () => retry() }}
    />
  );

  const showsRefresh = HAS_REFRESH_BUTTON && refreshable && loaded;
  const top = (
    <>
      {header}
      {summary || showsRefresh ? (
        <View className="min-h-11 flex-row items-center pl-4 pr-1">
          <Text className="flex-1 text-sm text-muted">{summary}</Text>
          {showsRefresh && (
            <Button
              small
              variant="text"
              icon={RefreshCw}
              label={t('kit.refresh')}
              busy={refreshing}
              onPress={refresh}
            />
          )}
        </View>
      ) : (
        !flush && <View className="h-3" />
      )}
      {loaded && query.isError && !nextPageFailed && failure(query.refetch)}
    </>
  );
  const bottom = nextPageFailed ? (
    failure(query.fetchNextPage)
  ) : (
    <View className="min-h-4">
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('kit.loading')} className="p-4" color={colors.ink} />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View className={flush ? 'border-b border-hairline bg-white' : 'px-3 pb-2.5'}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={top}
      ListEmptyComponent={<QueryView query={query}>{() => <EmptyState {...empty} />}</QueryView>}
      ListFooterComponent={bottom}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={refreshing}
      onRefresh={refreshable ? refresh : undefined}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, also the one that new results cause.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      {...rest}
    />
  );
}
