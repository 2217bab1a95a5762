import PersonAddIcon from '@material-symbols/svg-400/rounded/person_add.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BirthStarProfile } from '@/domain/birth-star';
import type { GeoLocation } from '@/domain/places';
import type { IsoDate } from '@/domain/time';
import { useProfiles } from '@/features/birth-star/use-profiles';
import { useAppNavigation } from '@/shared/navigation';
import { Button, IconCircle, ListRow, RowCard, Text } from '@/shared/ui';

import { FamilyHelpButton } from './FamilyHelpButton';
import { FamilyMemberCard } from './FamilyMemberCard';

type Props = { date: IsoDate; place: GeoLocation };

/** The section is inside a scroll view, which does not virtualize, so it mounts this many cards at a time. */
const PAGE_SIZE = 8;

/** How `date` suits each saved profile. */
export function FamilySection({ date, place }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profiles = useProfiles();

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('birthStar.family.title')}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
          >{`${t('birthStar.family.tarabalam')} · ${t('birthStar.family.chandrashtama')}`}</Text>
        </View>
        <FamilyHelpButton />
      </View>
      {profiles.length > 0 ? (
        <FamilyMembers profiles={profiles} date={date} place={place} />
      ) : (
        <RowCard>
          <ListRow
            title={t('birthStar.profiles.add')}
            subtitle={t('birthStar.profiles.emptyMessage')}
            leading={<IconCircle icon={PersonAddIcon} tone="moon" />}
            onPress={() => navigation.navigate('BirthStarForm')}
          />
        </RowCard>
      )}
    </>
  );
}

function FamilyMembers({ profiles, date, place }: Props & { profiles: readonly BirthStarProfile[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {profiles.slice(0, visibleCount).map((profile) => (
        <FamilyMemberCard key={profile.id} profile={profile} date={date} place={place} />
      ))}
      {profiles.length > visibleCount && (
        <Button
          variant="text"
          label={t('birthStar.family.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 8, marginBottom: -4, marginRight: -8, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
