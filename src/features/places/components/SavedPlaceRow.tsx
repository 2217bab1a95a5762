import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeLocality, type Place, removePlace, savePlace, setDefaultPlace } from '@/domain/places';
import { usePlaceName, useUpdatePlaceSelection } from '@/features/places/use-places';
import { useLanguage } from '@/shared/i18n';
import { IconButton, OptionRow, useToast, useWriteGuard } from '@/shared/ui';

export function SavedPlaceRow({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const name = usePlaceName(place);
  const language = useLanguage();
  const updateSelection = useUpdatePlaceSelection();
  const guardWrite = useWriteGuard();
  const showToast = useToast();

  const selectPlace = (): void => void guardWrite(updateSelection((selection) => setDefaultPlace(selection, place)));
  const restorePlace = (): void => void guardWrite(updateSelection((selection) => savePlace(selection, place)));

  async function deletePlace(): Promise<void> {
    const isDeleted = await guardWrite(updateSelection((selection) => removePlace(selection, place.id)));
    if (isDeleted)
      showToast(t('places.saved.deleted', { place: name }), { label: t('common.undo'), onPress: restorePlace });
  }

  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <OptionRow
          label={name}
          description={describeLocality(place, language)}
          isSelected={place.isDefault}
          onPress={selectPlace}
        />
      </View>
      <IconButton
        icon={DeleteIcon}
        size={22}
        color="textMuted"
        accessibilityLabel={t('places.saved.delete', { place: name })}
        onPress={() => void deletePlace()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -12, flexDirection: 'row', alignItems: 'center', gap: 4 },
  option: { flex: 1 },
});
