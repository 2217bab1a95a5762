import { type ReactElement, useState } from 'react';

import { ListRow } from './ListRow';
import { type Option, OptionSheet } from './OptionSheet';

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the selected option and opens a sheet to change it. */
export function SelectRow<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow title={title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onApply={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
