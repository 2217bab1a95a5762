import StarIcon from '@material-symbols/svg-400/rounded/star.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation';
import { Chip } from '@/shared/ui';

export function BirthStarChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Chip
      icon={StarIcon}
      tone="accent"
      label={t('names.terms.birthStar')}
      onPress={() => navigation.navigate('BirthStarForm')}
    />
  );
}
