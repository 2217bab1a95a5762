import StarFilledIcon from '@material-symbols/svg-400/rounded/star-fill.svg';
import StarIcon from '@material-symbols/svg-400/rounded/star.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Train } from '@/domain/trains';
import { useFavourite, useToggleFavourite } from '@/features/trains/use-favourites';
import { IconButton } from '@/shared/ui';

export function FavouriteButton({ train }: { train: Train }): ReactElement {
  const { t } = useTranslation();
  const isFavourite = useFavourite(train.number) !== undefined;
  const toggleFavourite = useToggleFavourite();

  return (
    <IconButton
      icon={isFavourite ? StarFilledIcon : StarIcon}
      color={isFavourite ? 'sun' : 'textMuted'}
      accessibilityLabel={t(isFavourite ? 'trains.favourites.remove' : 'trains.favourites.add', {
        number: train.number,
      })}
      onPress={() => void toggleFavourite(train)}
    />
  );
}
