import CancelIcon from '@material-symbols/svg-400/rounded/cancel-fill.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findPnrProblem, normalizePnr } from '@/domain/trains';
import { Button, IconButton, TextField } from '@/shared/ui';

type Props = { text: string; onChangeText: (text: string) => void; onCheck: (pnr: string) => void };

/** The field has no length limit: cutting a pasted number short could make it somebody else's PNR. */
export function PnrForm({ text, onChangeText, onCheck }: Props): ReactElement {
  const { t } = useTranslation();
  const pnr = normalizePnr(text);
  const problem = findPnrProblem(pnr);

  function submitForm(): void {
    if (problem === null) onCheck(pnr);
  }

  const clearButton = (
    <IconButton
      icon={CancelIcon}
      size={20}
      color="textMuted"
      accessibilityLabel={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <TextField
          label={t('trains.pnr.label')}
          isLabelHidden
          placeholder={t('trains.pnr.label')}
          value={text}
          error={problem !== null && pnr !== '' ? t(`trains.pnr.problems.${problem}`) : undefined}
          inputMode="numeric"
          enterKeyHint="search"
          autoComplete="off"
          weight={text === '' ? 'regular' : 'semibold'}
          trailing={text !== '' && clearButton}
          onChangeText={onChangeText}
          onSubmitEditing={submitForm}
          style={text !== '' && styles.digits}
        />
      </View>
      <Button label={t('trains.pnr.check')} isDisabled={problem !== null} onPress={submitForm} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
  // The field takes the spare width. A button that does not fit beside it fills the next line.
  field: { flexGrow: 100, flexBasis: '60%' },
  button: { flexGrow: 1 },
  digits: { paddingRight: 0, letterSpacing: 1 },
});
