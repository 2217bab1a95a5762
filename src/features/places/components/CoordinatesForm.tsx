import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  type CityTable,
  customLocalitySchema,
  type Locality,
  MAX_LOCALITY_NAME_LENGTH,
  suggestTimeZone,
} from '@/domain/places';
import { Button, ScrollBody, Text, TextField } from '@/shared/ui';

import { TimeZoneField } from './TimeZoneField';

type Props = { table: CityTable; initialName: string; onSubmit: (locality: Locality) => void; onEdit: () => void };

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const TEXT_FIELDS = [
  { name: 'name', autoCapitalize: 'words', maxLength: MAX_LOCALITY_NAME_LENGTH },
  { name: 'lat', keyboardType: SIGNED_NUMBER_KEYBOARD },
  { name: 'lon', keyboardType: SIGNED_NUMBER_KEYBOARD },
] as const;

export function CoordinatesForm({ table, initialName, onSubmit, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const [isZonePicked, setIsZonePicked] = useState(false);
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(customLocalitySchema),
    defaultValues: { name: initialName.slice(0, MAX_LOCALITY_NAME_LENGTH), lat: '', lon: '', timeZone: '' },
  });
  const submitForm = handleSubmit((locality) => onSubmit(locality));

  function handleCoordinateChange(): void {
    onEdit();
    if (!isZonePicked) setValue('timeZone', suggestTimeZone(table, getValues()) ?? '');
  }

  function pickZone(timeZone: string): void {
    setIsZonePicked(true);
    setValue('timeZone', timeZone);
  }

  return (
    <ScrollBody>
      <Text variant="caption" color="textMuted">
        {t('places.coordinates.hint')}
      </Text>
      {TEXT_FIELDS.map(({ name, ...inputProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ onChange: name === 'name' ? onEdit : handleCoordinateChange }}
          render={({ field, fieldState }) => (
            <TextField
              {...inputProps}
              ref={field.ref}
              autoCorrect={false}
              label={t(`places.coordinates.labels.${name}`)}
              error={fieldState.error && t(`places.coordinates.errors.${name}`)}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneField table={table} value={field.value} onChange={pickZone} />}
      />
      <Button label={t('places.coordinates.submit')} onPress={() => void submitForm()} />
    </ScrollBody>
  );
}
