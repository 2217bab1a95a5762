import EditIcon from '@material-symbols/svg-400/rounded/edit.svg';
import ShareIcon from '@material-symbols/svg-400/rounded/share.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileActions } from '@/features/birth-star/components/ProfileActions';
import { ResultDetails } from '@/features/birth-star/components/ResultDetails';
import { ResultHero } from '@/features/birth-star/components/ResultHero';
import { SaveProfileBar } from '@/features/birth-star/components/SaveProfileBar';
import { buildShareText } from '@/features/birth-star/share-text';
import { useBirthFormatters } from '@/features/birth-star/use-birth-formatters';
import { useBirthResult } from '@/features/birth-star/use-birth-result';
import { useProfile } from '@/features/birth-star/use-profiles';
import { useServices } from '@/platform';
import type { ScreenProps } from '@/shared/navigation';
import { BackHeader, Button, IconButton, Screen, ScrollBody } from '@/shared/ui';

/** Shows the profile `profileId` as it is stored now, or else `birth` as an unsaved result. */
export function BirthStarResultScreen({ navigation, route }: ScreenProps<'BirthStarResult'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useBirthFormatters();
  const { shareSheet } = useServices();
  const profile = useProfile(route.params.profileId);
  const birth = profile ?? route.params.birth;
  const result = useBirthResult(birth);
  const title = profile?.label ?? t('names.terms.birthStar');

  function changeDetails(): void {
    if (profile) navigation.navigate('BirthStarForm', { birth, profileId: profile.id });
    else navigation.popTo('BirthStarForm', { birth });
  }

  function shareResult(): void {
    void shareSheet.shareText(buildShareText(title, result, t, formatters));
  }

  return (
    <Screen>
      <BackHeader
        title={title}
        right={
          <>
            {profile && (
              <IconButton icon={EditIcon} size={24} accessibilityLabel={t('common.edit')} onPress={changeDetails} />
            )}
            <IconButton icon={ShareIcon} size={24} accessibilityLabel={t('common.share')} onPress={shareResult} />
          </>
        }
      />
      <ScrollBody>
        <ResultHero result={result} />
        <ResultDetails result={result} profile={profile} />
        {profile ? (
          <ProfileActions profile={profile} onChangeDetails={changeDetails} />
        ) : (
          <Button variant="text" label={t('birthStar.result.changeDetails')} onPress={changeDetails} />
        )}
      </ScrollBody>
      {!profile && <SaveProfileBar birth={birth} />}
    </Screen>
  );
}
