import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError, type Option, OptionRow, RowCard, SectionTitle } from '@/shared/ui';

type Props = {
  title: string;
  options: readonly Option<number | null>[];
  value: number | null;
  error?: string;
  onChange: (value: number | null) => void;
};

/** A single-choice question of the form. */
export function ChoiceSection({ title, options, value, error, onChange }: Props): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View role="radiogroup" aria-label={title}>
        <RowCard>
          {options.map((option) => (
            <OptionRow
              key={option.label}
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowCard>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}
