import GroupIcon from '@material-symbols/svg-400/rounded/group.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Birth } from '@/domain/birth-star';
import { BirthFields } from '@/features/birth-star/components/BirthFields';
import { FinderIntro } from '@/features/birth-star/components/FinderIntro';
import { Footnote } from '@/features/birth-star/components/Footnote';
import { OccurrenceChoice } from '@/features/birth-star/components/OccurrenceChoice';
import { StarChoice } from '@/features/birth-star/components/StarChoice';
import { useBirthForm } from '@/features/birth-star/use-birth-form';
import { useProfile, useSaveProfile } from '@/features/birth-star/use-profiles';
import type { ScreenProps } from '@/shared/navigation';
import { BackHeader, Button, Screen, ScrollBody, useWriteGuard } from '@/shared/ui';

/** Takes birth details for a new result or, with `profileId`, changes those of a saved profile. */
export function BirthStarFormScreen({ navigation, route }: ScreenProps<'BirthStarForm'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile(route.params?.profileId);
  const saveProfile = useSaveProfile();
  const guardWrite = useWriteGuard();

  async function submitBirth(birth: Birth): Promise<void> {
    if (profile === null) {
      navigation.navigate('BirthStarResult', { birth });
      return;
    }
    const isSaved = await guardWrite(saveProfile({ ...birth, id: profile.id, label: profile.label }));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  const form = useBirthForm(route.params?.birth, submitBirth);

  return (
    <Screen>
      <BackHeader title={profile?.label ?? t('birthStar.form.title')} />
      <ScrollBody>
        {!profile && <FinderIntro />}
        <BirthFields form={form} />
        {form.input.isTimeUnknown ? (
          <StarChoice form={form} />
        ) : (
          <>
            <Footnote>{t('birthStar.form.timeHint')}</Footnote>
            <OccurrenceChoice form={form} />
          </>
        )}
        <Button
          label={t(profile ? 'common.save' : 'birthStar.form.submit')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        {!profile && (
          <Button
            variant="text"
            icon={GroupIcon}
            label={t('settings.more.profiles.title')}
            onPress={() => navigation.navigate('BirthStarProfiles', undefined, { pop: true })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
