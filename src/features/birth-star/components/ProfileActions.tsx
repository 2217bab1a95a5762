import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import EditIcon from '@material-symbols/svg-400/rounded/edit.svg';
import PersonIcon from '@material-symbols/svg-400/rounded/person.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BirthStarProfile } from '@/domain/birth-star';
import { useSaveProfile } from '@/features/birth-star/use-profiles';
import { useAppNavigation } from '@/shared/navigation';
import { RowCard, useToast, useWriteGuard } from '@/shared/ui';
import { useStores } from '@/stores';

import { ActionRow } from './ActionRow';
import { LabelSheet } from './LabelSheet';

type Props = { profile: BirthStarProfile; onChangeDetails: () => void };

export function ProfileActions({ profile, onChangeDetails }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { birthStarProfiles } = useStores();
  const saveProfile = useSaveProfile();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteProfile(): Promise<void> {
    const isDeleted = await guardWrite(birthStarProfiles.getState().removeRecords([profile.id]));
    if (!isDeleted) return;
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('birthStar.profiles.deleted', { label: profile.label }), {
      label: t('common.undo'),
      onPress: () => void guardWrite(saveProfile(profile)),
    });
  }

  return (
    <>
      <RowCard>
        <ActionRow icon={PersonIcon} title={t('birthStar.profiles.rename')} onPress={() => setIsRenaming(true)} />
        <ActionRow icon={EditIcon} title={t('birthStar.result.changeDetails')} onPress={onChangeDetails} />
        <ActionRow icon={DeleteIcon} title={t('common.delete')} color="danger" onPress={() => void deleteProfile()} />
      </RowCard>
      {isRenaming && (
        <LabelSheet
          title={t('birthStar.profiles.rename')}
          initialLabel={profile.label}
          onSave={(label) => saveProfile({ ...profile, label })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
