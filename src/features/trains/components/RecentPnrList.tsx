import CloseIcon from '@material-symbols/svg-400/rounded/close.svg';
import TicketIcon from '@material-symbols/svg-400/rounded/confirmation_number.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPnr, type RecentPnr } from '@/domain/trains';
import { formatRoute } from '@/features/trains/train-text';
import { useRemoveRecentPnr } from '@/features/trains/use-recent-pnrs';
import { useFormatters } from '@/shared/i18n';
import { IconButton, IconCircle, ListRow, Text } from '@/shared/ui';

import { ListSection } from './ListSection';

type Props = { recentPnrs: RecentPnr[]; onSelect: (pnr: string) => void };

function RecentPnrRow({ recentPnr, onPress }: { recentPnr: RecentPnr; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const removePnr = useRemoveRecentPnr();
  const { from, to, journeyDate } = recentPnr.booking;
  const pnr = formatPnr(recentPnr.pnr);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<IconCircle icon={TicketIcon} tone="accent" />}
          title={formatRoute(t, from, to)}
          subtitle={`${pnr} · ${formatDate(journeyDate, 'weekday')}`}
          hasChevron={false}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon={CloseIcon}
        size={20}
        color="textMuted"
        accessibilityLabel={t('trains.pnr.remove', { pnr })}
        onPress={() => void removePnr(recentPnr)}
      />
    </View>
  );
}

export function RecentPnrList({ recentPnrs, onSelect }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ListSection title={t('trains.pnr.recent')}>
        {recentPnrs.map((recentPnr) => (
          <RecentPnrRow key={recentPnr.pnr} recentPnr={recentPnr} onPress={() => onSelect(recentPnr.pnr)} />
        ))}
      </ListSection>
      <Text variant="caption" color="textMuted">
        {t('trains.pnr.recentNote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -12, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
