import CalendarIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import PhoneIcon from '@material-symbols/svg-400/rounded/mobile.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventContent } from '@/domain/events';
import { Button, Card, Divider, Icon, Text } from '@/shared/ui';

import { ComparedFields } from './ComparedFields';

type Props = {
  side: 'phone' | 'google';
  /** `null` when this side deleted the event. */
  content: EventContent | null;
  comparedContent: EventContent;
  onChoose: () => void;
};

export function VersionCard({ side, content, comparedContent, onChoose }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Card testID={`${side}-version`} style={styles.card}>
      <View style={styles.header}>
        <Icon source={side === 'phone' ? PhoneIcon : CalendarIcon} size={22} color="accent" />
        <Text role="heading" variant="heading">
          {t(`sync.conflict.${side}.title`)}
        </Text>
      </View>
      <Divider />
      {content === null ? (
        <>
          <Text color="textMuted">{t('sync.conflict.deleted')}</Text>
          <Button variant="danger" icon={DeleteIcon} label={t('sync.conflict.deleteBoth')} onPress={onChoose} />
        </>
      ) : (
        <>
          <ComparedFields content={content} comparedContent={comparedContent} />
          <Button label={t(`sync.conflict.${side}.keep`)} onPress={onChoose} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
