import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import StarIcon from '@material-symbols/svg-400/rounded/star_shine.svg';
import WarningIcon from '@material-symbols/svg-400/rounded/warning.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ProfileCard } from '@/features/birth-star/components/ProfileCard';
import { useBirthFormatters } from '@/features/birth-star/use-birth-formatters';
import { useProfiles } from '@/features/birth-star/use-profiles';
import type { ScreenProps } from '@/shared/navigation';
import { CARD_GAP, PAGE_MARGIN } from '@/shared/theme';
import { BackHeader, Banner, EmptyView, IconButton, Screen } from '@/shared/ui';
import { useStores } from '@/stores';

export function BirthStarProfilesScreen({ navigation }: ScreenProps<'BirthStarProfiles'>): ReactElement {
  const { t } = useTranslation();
  const { formatBirth } = useBirthFormatters();
  const profiles = useProfiles();
  const hasUnreadableProfiles = useStore(useStores().birthStarProfiles, (state) => state.unreadableCount > 0);
  const addLabel = t('birthStar.profiles.add');
  const openForm = (): void => navigation.navigate('BirthStarForm');

  return (
    <Screen>
      <BackHeader
        title={t('settings.more.profiles.title')}
        right={profiles.length > 0 && <IconButton icon={AddIcon} accessibilityLabel={addLabel} onPress={openForm} />}
      />
      <FlatList
        data={profiles}
        renderItem={({ item }) => <ProfileCard profile={item} caption={formatBirth(item)} />}
        ListHeaderComponent={
          hasUnreadableProfiles ? <Banner icon={WarningIcon} message={t('birthStar.profiles.unreadable')} /> : undefined
        }
        ListEmptyComponent={
          <EmptyView
            icon={StarIcon}
            tone="moon"
            title={t('birthStar.profiles.emptyTitle')}
            message={t('birthStar.profiles.emptyMessage')}
            action={{ label: addLabel, onPress: openForm }}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: PAGE_MARGIN, paddingTop: 4, gap: CARD_GAP },
});
