import ShareIcon from '@material-symbols/svg-400/rounded/share.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayProps } from '@/features/almanac/day-props';
import { useShareText } from '@/features/almanac/use-share-text';
import { useRegionalDateLabel } from '@/features/festivals';
import { useServices } from '@/platform';
import { Chip, IconButton, Text } from '@/shared/ui';

type Props = DayProps & {
  /** Omitted while today is shown. */
  onShowToday?: () => void;
};

/** The date in the user's calendar tradition, with the Today and Share actions. */
export function AlmanacToolbar({ date, place, onShowToday }: Props): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const regionalDate = useRegionalDateLabel(date);
  const shareText = useShareText(date, place);

  return (
    <View style={styles.toolbar}>
      <Text variant="caption" weight="medium" color="textMuted" style={styles.regionalDate}>
        {regionalDate}
      </Text>
      {onShowToday && <Chip label={t('dates.today')} onPress={onShowToday} />}
      <IconButton
        icon={ShareIcon}
        size={22}
        color="accent"
        accessibilityLabel={t('common.share')}
        onPress={() => void shareSheet.shareText(shareText)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the surrounding gaps instead of adding to them.
  toolbar: { marginTop: -4, marginBottom: -12, marginRight: -8, flexDirection: 'row', alignItems: 'center', gap: 4 },
  regionalDate: { flex: 1 },
});
