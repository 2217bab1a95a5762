import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError, IconCircle, type IconSource, ListRow, Text } from '@/shared/ui';

type Props = {
  icon: IconSource;
  label: string;
  value: string | null;
  error: string | undefined;
  renderPicker: (props: { title: string; onClose: () => void }) => ReactElement;
};

/** A form field whose value comes from a picker, with its error below it. */
export function PickerRow({ icon, label, value, error, renderPicker }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ?? t('birthStar.form.choose');

  return (
    <View style={error !== undefined && styles.invalidRow}>
      <ListRow
        title={label}
        leading={<IconCircle icon={icon} tone={error === undefined ? 'raised' : 'danger'} />}
        trailing={
          <Text weight="semibold" color={value === null ? 'accent' : 'text'}>
            {valueText}
          </Text>
        }
        trailingLabel={valueText}
        onPress={() => setIsOpen(true)}
      />
      {error !== undefined && <FieldError message={error} />}
      {isOpen && renderPicker({ title: label, onClose: () => setIsOpen(false) })}
    </View>
  );
}

const styles = StyleSheet.create({
  invalidRow: { paddingBottom: 10 },
});
