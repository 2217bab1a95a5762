import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, SectionList, StyleSheet, View } from 'react-native';

import type { Match } from '@/api/cricket';
import { groupBy } from '@/domain/arrays';
import { CARD_GAP, PAGE_MARGIN } from '@/shared/theme';
import { Button, SectionTitle } from '@/shared/ui';

import { MatchCard } from './MatchCard';

const SECTION_KEYS = { live: 'live', finished: 'recent', stale: 'recent', upcoming: 'upcoming' } as const;

/** Keeps the upcoming matches, which follow the results, within a short scroll. */
const COLLAPSED_RECENT_COUNT = 4;

type Section = { key: (typeof SECTION_KEYS)[Match['state']]; data: Match[]; hiddenCount: number };

type Props = {
  /** In display order, as the server sends them. */
  matches: Match[];
  fetchedAt: string;
  banner: ReactElement;
  emptyView: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
};

function buildSections(matches: Match[], isRecentExpanded: boolean): Section[] {
  return [...groupBy(matches, ({ state }) => SECTION_KEYS[state])].map(([key, group]) => {
    const data = key === 'recent' && !isRecentExpanded ? group.slice(0, COLLAPSED_RECENT_COUNT) : group;
    return { key, data, hiddenCount: group.length - data.length };
  });
}

export function MatchList({ matches, fetchedAt, banner, emptyView, refreshControl }: Props): ReactElement {
  const { t } = useTranslation();
  const [isRecentExpanded, setIsRecentExpanded] = useState(false);

  return (
    <SectionList<Match, Section>
      testID="match-list"
      sections={buildSections(matches, isRecentExpanded)}
      keyExtractor={(match) => match.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <MatchCard match={item} fetchedAt={fetchedAt} />
        </View>
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.cell}>
          <SectionTitle>{t(`cricket.sections.${section.key}`)}</SectionTitle>
        </View>
      )}
      renderSectionFooter={({ section: { hiddenCount } }) =>
        hiddenCount === 0 ? null : (
          <Button
            variant="text"
            label={t('cricket.showMore', { number: hiddenCount })}
            onPress={() => setIsRecentExpanded(true)}
          />
        )
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={banner}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyView}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: CARD_GAP },
  header: { paddingBottom: 4 },
  cell: { paddingBottom: CARD_GAP },
});
