import BookmarkIcon from '@material-symbols/svg-400/rounded/bookmark.svg';
import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import type { ReactElement } from 'react';

import { describeLocality, type Locality } from '@/domain/places';
import { getUtcOffsetMs } from '@/domain/time';
import { usePlaceName } from '@/features/places/use-places';
import { useDeviceTimeZone, useNow } from '@/platform';
import { formatUtcOffset, useLanguage } from '@/shared/i18n';
import { IconCircle, ListRow, Text } from '@/shared/ui';

type Props = { locality: Locality; isSaved?: boolean; onSelect: (locality: Locality) => void };

/** A choice in the city picker. It shows its UTC offset when that differs from the device's. */
export function CityRow({ locality, isSaved, onSelect }: Props): ReactElement {
  const name = usePlaceName(locality);
  const language = useLanguage();
  const now = useNow();
  const deviceOffsetMs = getUtcOffsetMs(now, useDeviceTimeZone());
  const offsetMs = getUtcOffsetMs(now, locality.timeZone);
  const offsetText = offsetMs === deviceOffsetMs ? undefined : formatUtcOffset(offsetMs);

  return (
    <ListRow
      title={name}
      subtitle={describeLocality(locality, language)}
      leading={<IconCircle icon={isSaved ? BookmarkIcon : LocationIcon} tone={isSaved ? 'sun' : 'neutral'} />}
      trailing={
        offsetText && (
          <Text variant="small" color="textMuted" language="en">
            {offsetText}
          </Text>
        )
      }
      trailingLabel={offsetText}
      hasChevron={false}
      onPress={() => onSelect(locality)}
    />
  );
}
