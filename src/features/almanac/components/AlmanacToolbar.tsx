import ShareIcon from '@material-symbols/svg-400/rounded/share.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSkippedDate } from '@/domain/almanac';
import type { DayProps } from '@/features/almanac/day-props';
import { useShareText } from '@/features/almanac/use-share-text';
import { PlaceChip } from '@/features/places';
import { useServices } from '@/platform';
import { Chip, CompactView, IconButton } from '@/shared/ui';

type Props = DayProps & {
  /** Omitted while today is shown. */
  onShowToday?: () => void;
};

/** The place whose almanac is shown, with the Today and Share actions. */
export function AlmanacToolbar({ date, place, onShowToday }: Props): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const shareText = useShareText(date, place);

  return (
    <CompactView style={styles.toolbar}>
      <PlaceChip />
      <View style={styles.actions}>
        {onShowToday && <Chip label={t('dates.today')} onPress={onShowToday} />}
        <IconButton
          icon={ShareIcon}
          size={22}
          color="accent"
          accessibilityLabel={t('common.share')}
          isDisabled={isSkippedDate(date, place.timeZone)}
          onPress={() => void shareSheet.shareText(shareText)}
        />
      </View>
    </CompactView>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the surrounding gaps instead of adding to them.
  toolbar: { marginTop: -4, marginBottom: -8, flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  actions: { marginRight: -8, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
