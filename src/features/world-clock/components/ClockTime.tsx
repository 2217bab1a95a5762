import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalTime } from '@/domain/time';
import { useFormatters, useLanguage } from '@/shared/i18n';
import type { ColorToken } from '@/shared/theme';
import { CompactView, Text } from '@/shared/ui';

/** Large digits. AM or PM follows them; the Indian languages' longer word for the part of the day stands above. */
export function ClockTime({ time, color }: { time: LocalTime; color: ColorToken }): ReactElement {
  const { digits, period } = useFormatters().getClockParts(time);
  const language = useLanguage();

  return (
    <CompactView style={language === 'en' ? styles.periodAfter : styles.periodAbove}>
      <Text variant="display" weight="regular" color={color} language="en" isTabular>
        {digits}
      </Text>
      {period !== null && (
        <Text variant="caption" color="textMuted">
          {period}
        </Text>
      )}
    </CompactView>
  );
}

const styles = StyleSheet.create({
  periodAfter: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  periodAbove: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
});
