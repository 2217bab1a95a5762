import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WriteGuard } from '@/features/places/use-location';
import { useActivePlace } from '@/features/places/use-places';
import { FieldError, Logo, RowCard, Sheet, Text, useWriteGuard } from '@/shared/ui';
import { useSetting, useUpdateSettings } from '@/stores';

import { ChooseCityRow } from './ChooseCityRow';
import { CurrentLocationRow } from './CurrentLocationRow';
import { LanguageGrid } from './LanguageGrid';

/** Offers the language and the place until it is dismissed once. Each choice applies immediately. */
export function FirstLaunchSheet(): ReactElement | null {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const guardWrite = useWriteGuard();
  const language = useSetting('language');
  const isComplete = useSetting('isFirstLaunchComplete');
  const place = useActivePlace();
  // The sheet must close even when `isFirstLaunchComplete` cannot be stored.
  const [isDismissed, setIsDismissed] = useState(false);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  if (isComplete || isDismissed) return null;

  const guardWriteInline: WriteGuard = (write) =>
    write.then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );

  function completeFirstLaunch(): void {
    setIsDismissed(true);
    void guardWrite(updateSettings({ isFirstLaunchComplete: true }));
  }

  return (
    <Sheet
      title={t('places.firstLaunch.title')}
      actionLabel={t(place ? 'common.done' : 'places.firstLaunch.skip')}
      onClose={completeFirstLaunch}
    >
      <View style={styles.introduction}>
        <Logo size={48} />
        <Text color="textMuted" style={styles.message}>
          {t('places.firstLaunch.message')}
        </Text>
      </View>
      <LanguageGrid value={language} onChange={(value) => void guardWriteInline(updateSettings({ language: value }))} />
      <RowCard>
        <CurrentLocationRow guardWrite={guardWriteInline} />
        <ChooseCityRow guardWrite={guardWriteInline} />
      </RowCard>
      {hasWriteFailed && <FieldError message={t('common.saveFailed')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: 4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
