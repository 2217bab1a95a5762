import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIdentity } from '@/features/settings/components/AppIdentity';
import { BackHeader, ListRow, RowCard, Screen, ScrollBody, SectionTitle } from '@/shared/ui';

const CONVENTIONS = ['day', 'riseAndSet', 'zodiac', 'translations'] as const;

/** Names and licences are not translated. */
const CREDITS = [
  { key: 'ephemeris', source: 'Astronomy Engine, © Don Cross · MIT' },
  { key: 'cities', source: 'GeoNames, geonames.org · CC BY 4.0' },
  { key: 'holidays', source: 'vacanza/holidays, © Vacanza Team and contributors · MIT' },
  { key: 'timeZones', source: 'IANA Time Zone Database · Moment Timezone · MIT' },
  { key: 'dateNames', source: 'Unicode CLDR, © Unicode, Inc. · Unicode License v3' },
  { key: 'fonts', source: 'Anek, Noto Sans · SIL Open Font License 1.1' },
  { key: 'icons', source: 'Material Symbols, © Google · Apache 2.0' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <BackHeader title={t('settings.more.about.title')} />
      <ScrollBody>
        <AppIdentity />
        <SectionTitle>{t('settings.about.conventionsTitle')}</SectionTitle>
        <RowCard>
          {CONVENTIONS.map((key) => (
            <ListRow
              key={key}
              title={t(`settings.about.conventions.${key}.title`)}
              subtitle={t(`settings.about.conventions.${key}.text`)}
            />
          ))}
        </RowCard>
        <SectionTitle>{t('settings.about.creditsTitle')}</SectionTitle>
        <RowCard>
          {CREDITS.map(({ key, source }) => (
            <ListRow key={key} title={t(`settings.about.credits.${key}`)} subtitle={source} />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
