import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RowList } from './Card';
import { type OptionContent, OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export type Option<Value> = OptionContent & { value: Value };

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onApply: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onApply,
  onClose,
}: Props<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet title={title} onApply={() => onApply(selectedValue)} onClose={onClose}>
      <View role="radiogroup">
        <RowList>
          {options.map(({ value: optionValue, ...content }) => (
            <OptionRow
              key={String(optionValue)}
              {...content}
              isSelected={optionValue === selectedValue}
              onPress={() => setSelectedValue(optionValue)}
            />
          ))}
        </RowList>
      </View>
    </Sheet>
  );
}
