import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EKADASHI_RULES, OBSERVANCE_KINDS, type ObservanceKind } from '@/domain/settings';
import { RowCard, SectionTitle, SelectRow, SwitchRow, useWriteGuard } from '@/shared/ui';
import { useSetting, useStores, useUpdateSettings } from '@/stores';

function EkadashiRuleRow(): ReactElement {
  const { t } = useTranslation();
  const rule = useSetting('ekadashiRule');
  const updateSettings = useUpdateSettings();
  const guardWrite = useWriteGuard();

  return (
    <SelectRow
      title={t('festivals.settings.ekadashiRule')}
      options={EKADASHI_RULES.map((value) => ({
        value,
        label: t(`festivals.ekadashiRules.${value}.label`),
        description: t(`festivals.ekadashiRules.${value}.description`),
      }))}
      value={rule}
      onChange={(ekadashiRule) => void guardWrite(updateSettings({ ekadashiRule }))}
    />
  );
}

function ObservanceSwitch({ kind }: { kind: ObservanceKind }): ReactElement {
  const { t } = useTranslation();
  const enabledObservances = useSetting('enabledObservances');
  const { settings } = useStores();
  const guardWrite = useWriteGuard();

  // Reads the list at the time of the write, so that two quick toggles do not overwrite each other.
  function saveSwitch(isEnabled: boolean): Promise<void> {
    return settings.getState().updateValue((current) => {
      const otherKinds = current.enabledObservances.filter((enabledKind) => enabledKind !== kind);
      return { ...current, enabledObservances: isEnabled ? [...otherKinds, kind] : otherKinds };
    });
  }

  return (
    <SwitchRow
      title={t(`festivals.observances.${kind}.label`)}
      subtitle={t(`festivals.observances.${kind}.description`)}
      value={enabledObservances.includes(kind)}
      onValueChange={(isEnabled) => void guardWrite(saveSwitch(isEnabled))}
    />
  );
}

export function ObservanceSettings(): ReactElement {
  const { t } = useTranslation();
  const isEkadashiEnabled = useSetting('enabledObservances').includes('ekadashi');
  const otherKinds = OBSERVANCE_KINDS.filter((kind) => kind !== 'ekadashi');

  return (
    <>
      <SectionTitle>{t('festivals.settings.observances')}</SectionTitle>
      <RowCard>
        <ObservanceSwitch kind="ekadashi" />
        {isEkadashiEnabled && <EkadashiRuleRow />}
        {otherKinds.map((kind) => (
          <ObservanceSwitch key={kind} kind={kind} />
        ))}
      </RowCard>
    </>
  );
}
