import ChevronLeftIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CompactView } from '@/shared/ui/CompactView';
import { IconButton } from '@/shared/ui/IconButton';

type Props = PropsWithChildren<{
  unit: 'day' | 'month' | 'year';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}>;

/** Previous and next arrows around `children`. */
export function Stepper({ unit, hasPrevious, hasNext, onStep, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CompactView style={styles.row}>
      <IconButton
        icon={ChevronLeftIcon}
        size={28}
        accessibilityLabel={t(`dates.previous.${unit}`)}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={ChevronRightIcon}
        size={28}
        accessibilityLabel={t(`dates.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </CompactView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
