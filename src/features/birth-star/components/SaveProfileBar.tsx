import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Birth } from '@/domain/birth-star';
import { useSaveProfile } from '@/features/birth-star/use-profiles';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, PAGE_MARGIN } from '@/shared/theme';
import { Button } from '@/shared/ui';

import { LabelSheet } from './LabelSheet';

/** Asks for a label, saves `birth` as a profile and opens the list. */
export function SaveProfileBar({ birth }: { birth: Birth }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const saveProfile = useSaveProfile();
  // The id is fixed before the first attempt, so a repeated submission replaces the record instead of adding one.
  const [id] = useState(() => createUuid());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveAndOpenList(label: string): Promise<void> {
    await saveProfile({ ...birth, id, label });
    navigation.popTo('BirthStarProfiles');
  }

  return (
    <View style={styles.bar}>
      <Button label={t('birthStar.result.save')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <LabelSheet
          title={t('birthStar.result.save')}
          initialLabel=""
          onSave={saveAndOpenList}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
}));
