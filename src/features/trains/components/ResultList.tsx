import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { FailureView, StaleBanner } from '@/features/feeds';
import { isNotFoundError } from '@/features/trains/not-found';
import { CARD_GAP, PAGE_MARGIN } from '@/shared/theme';
import { Divider } from '@/shared/ui';

import { ListSkeleton } from './Skeletons';

type Props<Item> = {
  query: UseQueryResult<{ fetchedAt: string }>;
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** The search field or form, which scrolls with the results. */
  header: ReactNode;
  /** Shown before a search and after one without results. */
  emptyView: ReactElement;
};

/** The results of a search, with its loading, offline and failed states. */
export function ResultList<Item>({ query, items, getKey, renderItem, header, emptyView }: Props<Item>): ReactElement {
  function renderFallback(): ReactElement {
    if (query.isLoading || query.isPlaceholderData) return <ListSkeleton />;
    if (query.isLoadingError && !isNotFoundError(query.error)) return <FailureView query={query} />;
    return emptyView;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={query.isPlaceholderData && styles.previousResult}>{renderItem(item)}</View>
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {query.data && <StaleBanner query={query} fetchedAt={query.data.fetchedAt} />}
        </View>
      }
      ListEmptyComponent={renderFallback()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingVertical: CARD_GAP },
  previousResult: { opacity: 0.5 },
  header: { marginBottom: 4, gap: CARD_GAP },
});
