import ChatIcon from '@material-symbols/svg-400/rounded/chat.svg';
import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import GlobeIcon from '@material-symbols/svg-400/rounded/public.svg';
import SettingsIcon from '@material-symbols/svg-400/rounded/settings.svg';
import StarIcon from '@material-symbols/svg-400/rounded/star.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaitingFeedbackCount } from '@/features/feedback';
import { AppIdentity } from '@/features/settings/components/AppIdentity';
import type { ScreenProps } from '@/shared/navigation';
import { Badge, IconCircle, ListRow, RowCard, Screen, ScrollBody, TabHeader } from '@/shared/ui';

const LINK_GROUPS = [
  [
    { route: 'WorldClock', key: 'worldClock', icon: GlobeIcon, tone: 'moon' },
    { route: 'BirthStarProfiles', key: 'profiles', icon: StarIcon, tone: 'sun' },
    { route: 'Places', key: 'places', icon: LocationIcon, tone: 'accent' },
  ],
  [
    { route: 'Settings', key: 'settings', icon: SettingsIcon, tone: 'raised' },
    { route: 'Feedback', key: 'feedback', icon: ChatIcon, tone: 'raised' },
    { route: 'About', key: 'about', icon: InfoIcon, tone: 'raised' },
  ],
] as const;

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const waitingCount = useWaitingFeedbackCount();
  const waitingLabel = waitingCount > 0 ? t('settings.more.waiting', { waitingCount }) : undefined;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.more')} />
      <ScrollBody>
        {LINK_GROUPS.map((links) => (
          <RowCard key={links[0].route}>
            {links.map(({ route, key, icon, tone }) => {
              const badgeLabel = route === 'Feedback' ? waitingLabel : undefined;
              return (
                <ListRow
                  key={route}
                  title={t(`settings.more.${key}.title`)}
                  subtitle={t(`settings.more.${key}.subtitle`)}
                  leading={<IconCircle icon={icon} tone={tone} />}
                  trailing={badgeLabel !== undefined && <Badge label={badgeLabel} tone="sun" size="small" />}
                  trailingLabel={badgeLabel}
                  onPress={() => navigation.navigate(route)}
                />
              );
            })}
          </RowCard>
        ))}
        <AppIdentity />
      </ScrollBody>
    </Screen>
  );
}
