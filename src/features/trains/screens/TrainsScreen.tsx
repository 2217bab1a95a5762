import TicketIcon from '@material-symbols/svg-400/rounded/confirmation_number.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FavouriteChips } from '@/features/trains/components/FavouriteChips';
import { JourneySearchPanel } from '@/features/trains/components/JourneySearchPanel';
import { TrainSearchPanel } from '@/features/trains/components/TrainSearchPanel';
import type { ScreenProps } from '@/shared/navigation';
import { PAGE_MARGIN } from '@/shared/theme';
import { Chip, Screen, TabHeader, UnderlineTabs } from '@/shared/ui';

const SEARCH_MODES = ['train', 'journey'] as const;

export function TrainsScreen({ navigation }: ScreenProps<'Trains'>): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof SEARCH_MODES)[number]>('train');

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.trains')}
        right={
          <Chip
            tone="accent"
            icon={TicketIcon}
            label={t('trains.pnr.title')}
            onPress={() => navigation.navigate('Pnr')}
          />
        }
      />
      <FavouriteChips />
      <View style={styles.tabs}>
        <UnderlineTabs
          tabs={SEARCH_MODES.map((value) => ({ value, label: t(`trains.modes.${value}`) }))}
          value={mode}
          onChange={(selectedMode) => {
            Keyboard.dismiss();
            setMode(selectedMode);
          }}
        />
      </View>
      {/* The hidden panel stays mounted, so it keeps its input and results. */}
      <View style={mode === 'train' ? styles.panel : styles.hiddenPanel}>
        <TrainSearchPanel />
      </View>
      <View style={mode === 'journey' ? styles.panel : styles.hiddenPanel}>
        <JourneySearchPanel />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: PAGE_MARGIN },
  panel: { flex: 1 },
  hiddenPanel: { display: 'none' },
});
