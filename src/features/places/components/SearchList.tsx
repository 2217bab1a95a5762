import { type ReactElement, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '@/shared/theme';
import { Divider, SearchField } from '@/shared/ui';

type Props<Item> = FlatListProps<Item> & { label: string; query: string; onChangeQuery: (query: string) => void };

/** A focused search field above its results. */
export function SearchList<Item>({ label, query, onChangeQuery, ...listProps }: Props<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);

  function changeQuery(text: string): void {
    onChangeQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField autoFocus label={label} value={query} onChangeText={changeQuery} />
      </View>
      <FlatList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 4 },
  list: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: 16 },
});
