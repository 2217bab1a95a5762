import CalendarIcon from '@material-symbols/svg-400/rounded/calendar_today.svg';
import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import ScheduleIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocationName } from '@/domain/places';
import type { BirthForm } from '@/features/birth-star/use-birth-form';
import { CityPicker } from '@/features/places';
import { useServices, useToday } from '@/platform';
import { useFormatters, useLanguage } from '@/shared/i18n';
import { DateSheet, RowCard, SwitchRow } from '@/shared/ui';

import { PickerRow } from './PickerRow';

const INITIAL_PICKER_TIME = '06:00';

/** A star that was picked for one date and place must not carry over to another. */
const NO_STAR_SELECTION = { nakshatraIndex: null, moonSignIndex: null };

export function BirthFields({ form: { input, changeInput, getError } }: { form: BirthForm }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDate } = useFormatters();
  const { TimePicker } = useServices();
  const language = useLanguage();
  const today = useToday();

  return (
    <RowCard>
      <PickerRow
        icon={CalendarIcon}
        label={t('birthStar.form.date')}
        value={input.birthDate && formatDate(input.birthDate, 'dayMonthYear')}
        error={getError('birthDate')}
        renderPicker={(pickerProps) => (
          <DateSheet
            {...pickerProps}
            date={input.birthDate ?? today}
            initialStep={input.birthDate === null ? 'year' : 'day'}
            onApply={(birthDate) => changeInput({ birthDate, ...NO_STAR_SELECTION })}
          />
        )}
      />
      <PickerRow
        icon={LocationIcon}
        label={t('birthStar.form.place')}
        value={input.place && getLocationName(input.place, language)}
        error={getError('place')}
        renderPicker={(pickerProps) => (
          <CityPicker {...pickerProps} onSelect={(place) => changeInput({ place, ...NO_STAR_SELECTION })} />
        )}
      />
      {!input.isTimeUnknown && (
        <PickerRow
          icon={ScheduleIcon}
          label={t('birthStar.form.time')}
          value={input.birthTime && formatClockTime(input.birthTime)}
          error={getError('birthTime')}
          renderPicker={(pickerProps) => (
            <TimePicker
              {...pickerProps}
              initialTime={input.birthTime ?? INITIAL_PICKER_TIME}
              onApply={(birthTime) => changeInput({ birthTime })}
            />
          )}
        />
      )}
      <SwitchRow
        title={t('birthStar.form.unknownTime')}
        value={input.isTimeUnknown}
        onValueChange={(isTimeUnknown) => changeInput({ isTimeUnknown })}
      />
    </RowCard>
  );
}
