import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  type Axis,
  type CityTable,
  customLocalitySchema,
  type Locality,
  MAX_LOCALITY_NAME_LENGTH,
  splitCoordinatePair,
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
  const { control, getValues, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(customLocalitySchema),
    defaultValues: { name: initialName.slice(0, MAX_LOCALITY_NAME_LENGTH), lat: '', lon: '', timeZone: '' },
  });
  const { isSubmitted } = formState;
  const submitForm = handleSubmit((locality) => onSubmit(locality));

  function changeText(name: 'name' | Axis, text: string): void {
    // Splitting a pair that is being typed would send the remaining digits to the wrong field.
    const isPasted = text.length > getValues(name).length + 1;
    const pair = name !== 'name' && isPasted ? splitCoordinatePair(text) : null;
    const options = { shouldValidate: isSubmitted };
    if (pair) {
      setValue('lat', pair.lat, options);
      setValue('lon', pair.lon, options);
    } else {
      setValue(name, text, options);
    }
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
          render={({ field, fieldState }) => (
            <TextField
              {...inputProps}
              ref={field.ref}
              autoCorrect={false}
              label={t(`places.coordinates.labels.${name}`)}
              error={fieldState.error && t(`places.coordinates.errors.${name}`)}
              value={field.value}
              onChangeText={(text) => changeText(name, text)}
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
