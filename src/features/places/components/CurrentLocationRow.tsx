import CheckCircleIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import MyLocationIcon from '@material-symbols/svg-400/rounded/my_location.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getLocationName, isAtCurrentLocation } from '@/domain/places';
import { useLocationRecovery, useLocationRequest, type WriteGuard } from '@/features/places/use-location';
import { usePlaceSelection } from '@/features/places/use-places';
import { useNow } from '@/platform';
import { formatZoneName, useLanguage } from '@/shared/i18n';
import { useColors } from '@/shared/theme';
import { Icon, IconCircle, ListRow } from '@/shared/ui';

import { LocationFailureBanner } from './LocationFailureBanner';

/** Makes the device's position the active place, and shows the name and zone that it resolved to. */
export function CurrentLocationRow({ guardWrite }: { guardWrite: WriteGuard }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const now = useNow();
  const { requestLocation, isLocating, hasFailed } = useLocationRequest(guardWrite);
  const { lastFix, locationFailure } = usePlaceSelection((selection) => selection);
  const isCurrent = usePlaceSelection(isAtCurrentLocation);
  const failure = hasFailed ? locationFailure : null;
  useLocationRecovery(failure !== null, requestLocation);

  function describeState(): string {
    if (isLocating) return t('places.location.locating');
    if (lastFix === null) return t('places.location.hint');
    const name = getLocationName(lastFix, language);
    return isCurrent
      ? `${name} · ${formatZoneName(now, lastFix.timeZone)}`
      : t('places.location.lastKnown', { place: name });
  }

  return (
    <View>
      <ListRow
        title={t(isCurrent ? 'places.location.current' : 'places.location.use')}
        subtitle={describeState()}
        leading={<IconCircle icon={MyLocationIcon} tone="accent" />}
        trailing={
          isLocating ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            isCurrent && <Icon source={CheckCircleIcon} size={20} color="accent" />
          )
        }
        hasChevron={!isLocating && !isCurrent}
        onPress={isLocating ? undefined : requestLocation}
      />
      {failure && (
        <View style={styles.banner}>
          <LocationFailureBanner failure={failure} onRetry={requestLocation} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 12 },
});
