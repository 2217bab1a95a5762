import EventIcon from '@material-symbols/svg-400/rounded/event.svg';
import SearchOffIcon from '@material-symbols/svg-400/rounded/search_off.svg';
import WarningIcon from '@material-symbols/svg-400/rounded/warning.svg';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { IsoDate } from '@/domain/time';
import { SearchResultRow } from '@/features/events/components/SearchResultRow';
import { listSearchSections } from '@/features/events/search-results';
import { useDeviceTimeZone, useToday } from '@/platform';
import { useAppNavigation } from '@/shared/navigation';
import { CARD_GAP, PAGE_MARGIN } from '@/shared/theme';
import { BackHeader, Banner, Divider, EmptyView, Screen, SearchField, SectionTitle } from '@/shared/ui';
import { useStores } from '@/stores';

export function EventSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { events, unreadableCount } = useStore(useStores().events);
  const today = useToday();
  const timeZone = useDeviceTimeZone();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const sections = useMemo(
    () => listSearchSections(events.listEvents(), query, today, timeZone),
    [events, query, today, timeZone],
  );

  return (
    <Screen>
      <BackHeader title={t('calendar.searchEvents')} />
      <View style={styles.controls}>
        <SearchField autoFocus label={t('events.search.field')} value={text} onChangeText={setText} />
        {unreadableCount > 0 && <Banner icon={WarningIcon} message={t('events.search.unreadable')} />}
      </View>
      <SectionList
        sections={sections}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle>{t(`events.search.${section.key}`)}</SectionTitle>
          </View>
        )}
        renderItem={({ item, section }) => (
          <SearchResultRow event={item} query={query} today={today} isPast={section.key === 'past'} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyResults hasQuery={query !== ''} today={today} />}
      />
    </Screen>
  );
}

function EmptyResults({ hasQuery, today }: { hasQuery: boolean; today: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return hasQuery ? (
    <EmptyView
      icon={SearchOffIcon}
      title={t('events.search.noMatchTitle')}
      message={t('events.search.noMatchMessage')}
    />
  ) : (
    <EmptyView
      icon={EventIcon}
      title={t('events.search.emptyTitle')}
      message={t('events.search.emptyMessage')}
      action={{ label: t('calendar.addEvent'), onPress: () => navigation.navigate('EventEditor', { date: today }) }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 8, gap: CARD_GAP },
  sectionHeader: { paddingTop: 4, paddingBottom: 4 },
  list: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: 24 },
});
