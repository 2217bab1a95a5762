import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayProps } from '@/features/almanac/day-props';
import { useCountdown } from '@/features/almanac/use-countdown';
import { useSkyDescription } from '@/features/almanac/use-sky-description';
import { useSkyNotes } from '@/features/almanac/use-sky-notes';
import { TONES } from '@/shared/theme';
import { Card, Icon, Text, Touchable } from '@/shared/ui';

import { SkyChart } from './SkyChart';
import { SkyDetailsSheet } from './SkyDetailsSheet';
import { SkyNotes } from './SkyNotes';
import { SkyTimesGrid } from './SkyTimesGrid';

export function SkyCard({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const countdown = useCountdown(date, place);
  const description = useSkyDescription(date, place);
  const notes = useSkyNotes(date, place);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityLabel={[description, ...notes, countdown?.text].filter(Boolean).join('\n')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Card style={styles.card}>
          <View style={styles.header}>
            <Text weight="semibold" color={countdown ? TONES[countdown.body].foreground : 'text'}>
              {countdown?.text ?? t('almanac.sky.title')}
            </Text>
            <Icon source={ChevronRightIcon} size={22} color="textMuted" />
          </View>
          <SkyChart date={date} place={place} />
          <SkyTimesGrid date={date} place={place} />
          <SkyNotes notes={notes} />
        </Card>
      </Touchable>
      {isSheetOpen && <SkyDetailsSheet date={date} place={place} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 10 },
  header: { marginRight: -6, marginBottom: -10, flexDirection: 'row', justifyContent: 'space-between' },
});
