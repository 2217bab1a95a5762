import NavigationIcon from '@material-symbols/svg-400/rounded/navigation-fill.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEventBody, type SkyEventDirection } from '@/domain/almanac';
import { DetailRow, Icon, Text } from '@/shared/ui';

/** The compass direction of a rise or set, with a needle for which north is up. */
export function DirectionRow({ event, azimuth, compassPoint }: SkyEventDirection): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailRow label={t(`names.terms.${event}`)}>
      <View style={styles.direction}>
        <Text weight="semibold">{`${t(`almanac.compass.${compassPoint}`)} · ${Math.round(azimuth)}°`}</Text>
        <View style={{ transform: [{ rotate: `${azimuth}deg` }] }}>
          <Icon source={NavigationIcon} size={18} color={getEventBody(event)} />
        </View>
      </View>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  direction: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
});
