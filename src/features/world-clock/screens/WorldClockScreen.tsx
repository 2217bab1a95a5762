import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import EditIcon from '@material-symbols/svg-400/rounded/edit.svg';
import GlobeIcon from '@material-symbols/svg-400/rounded/public.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ClockCity } from '@/domain/world-clock';
import { CityPicker } from '@/features/places';
import { ClockRow } from '@/features/world-clock/components/ClockRow';
import { EditableClockRow } from '@/features/world-clock/components/EditableClockRow';
import { PreviewSlider } from '@/features/world-clock/components/PreviewSlider';
import { useClockCities } from '@/features/world-clock/use-clock-cities';
import { useTimePreview } from '@/features/world-clock/use-time-preview';
import { BackHeader, Button, Divider, EmptyView, IconButton, Screen } from '@/shared/ui';

export function WorldClockScreen(): ReactElement {
  const { t } = useTranslation();
  const { cities, addCity, moveCity, removeCity } = useClockCities();
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const preview = useTimePreview();
  const hasCities = cities.length > 0;

  function openPicker(): void {
    setIsEditing(false);
    setIsPickerOpen(true);
  }

  function renderRow(city: ClockCity, index: number): ReactElement {
    const onDelete = (): void => void removeCity(city);
    if (!isEditing) return <ClockRow city={city} preview={preview} onDelete={onDelete} />;
    return (
      <EditableClockRow
        city={city}
        isFirst={index === 0}
        isLast={index === cities.length - 1}
        onMove={(step) => moveCity(index, step)}
        onDelete={onDelete}
      />
    );
  }

  const headerButtons = isEditing ? (
    <Button variant="text" label={t('common.done')} onPress={() => setIsEditing(false)} style={styles.doneButton} />
  ) : (
    <>
      {hasCities && (
        <IconButton
          icon={EditIcon}
          size={22}
          accessibilityLabel={t('common.edit')}
          onPress={() => setIsEditing(true)}
        />
      )}
      <IconButton
        icon={AddIcon}
        size={28}
        color="accent"
        accessibilityLabel={t('worldClock.addCity')}
        onPress={openPicker}
      />
    </>
  );

  return (
    <Screen>
      <BackHeader title={t('settings.more.worldClock.title')} right={headerButtons} />
      <FlatList
        data={cities}
        keyExtractor={(city) => city.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyView
            icon={GlobeIcon}
            tone="moon"
            title={t('worldClock.emptyTitle')}
            message={t('worldClock.emptyMessage')}
            action={{ label: t('worldClock.addCity'), onPress: openPicker }}
          />
        }
      />
      {hasCities && !isEditing && <PreviewSlider {...preview} />}
      {isPickerOpen && (
        <CityPicker title={t('worldClock.addCity')} onSelect={addCity} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  doneButton: { marginRight: 10 },
});
