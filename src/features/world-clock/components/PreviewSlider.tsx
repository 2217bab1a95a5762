import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '@/domain/time';
import { PREVIEW_STEP_COUNT } from '@/domain/world-clock';
import type { TimePreview } from '@/features/world-clock/use-time-preview';
import { useDeviceTimeZone, useToday } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { CARD_GAP, MIN_TOUCH_SIZE, PAGE_MARGIN, useColors } from '@/shared/theme';
import { Card, Chip, CompactView, Text } from '@/shared/ui';

export function PreviewSlider({ instant, isPreviewing, stepIndex, selectStep }: TimePreview): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const colors = useColors();
  const timeZone = useDeviceTimeZone();
  const today = useToday();
  const deviceTime = `${formatRelativeDate(toLocalDate(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`;

  return (
    <Card style={styles.card}>
      <CompactView style={styles.header}>
        <View style={styles.texts}>
          <Text variant="caption" color="textMuted">
            {t(isPreviewing ? 'worldClock.yourTime' : 'worldClock.slideToPlan')}
          </Text>
          <Text variant="heading" color={isPreviewing ? 'accent' : 'text'} isTabular>
            {deviceTime}
          </Text>
        </View>
        {isPreviewing && <Chip label={t('worldClock.now')} tone="raised" onPress={() => selectStep(0)} />}
      </CompactView>
      <Slider
        aria-label={`${t('worldClock.yourTime')}, ${deviceTime}`}
        value={stepIndex}
        maximumValue={PREVIEW_STEP_COUNT}
        step={1}
        tapToSeek
        onValueChange={selectStep}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: PAGE_MARGIN, marginVertical: CARD_GAP, paddingTop: 12, paddingBottom: 4 },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
