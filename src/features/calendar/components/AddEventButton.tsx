import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/domain/time';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton } from '@/shared/ui';

export function AddEventButton({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={AddIcon}
      size={28}
      color="accent"
      accessibilityLabel={t('calendar.addEvent')}
      onPress={() => navigation.navigate('EventEditor', { date })}
    />
  );
}
