import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { parseDate, parseTime } from '@/domain/time';
import dates from '@/shared/i18n/locales/en/dates.json';
import { buildControlNamePattern } from '@dev/control-name';

/** Waits for the topmost control whose accessible name is `name`, starts with `name` and a comma, or matches it. */
export async function findControl(name: string | RegExp, role = 'button') {
  const pattern = typeof name === 'string' ? buildControlNamePattern(name) : name;
  return (await screen.findAllByRole(role, { name: pattern })).at(-1);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await findControl(name, role));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function enterSearchText(text: string) {
  await fireEvent.changeText((await screen.findAllByRole('searchbox')).at(-1), text);
}

export async function openTab(label: string) {
  await pressControl(label, 'tab');
}

export async function openFromMore(title: string) {
  await openTab('More');
  await pressControl(title);
}

/** Opens the sheet of the row `title`, selects `optionLabel` and applies it. */
export async function selectOption(title: string, optionLabel: string) {
  await pressControl(title);
  await pressControl(optionLabel, 'radio');
  await pressControl('Apply');
}

/** Selects the year and month of `date` in the open month or date sheet. */
export async function pickMonth(date: string) {
  const { year, month } = parseDate(date);
  if (screen.queryByRole('button', { name: /^Choose a year/ })) await pressControl('Choose a year');
  const yearRange = screen
    .getAllByRole('radio', { name: /^\d{4}/ })
    .findLast((range) => parseInt(range.props.accessibilityLabel) <= year);
  await fireEvent.press(yearRange);
  await pressControl(String(year), 'radio');
  await pressControl(dates.months[month - 1], 'radio');
}

/** Selects `date` in the open date sheet and applies it. */
export async function pickDate(date: string) {
  const { year, month, day } = parseDate(date);
  await pickMonth(date);
  await pressControl(new RegExp(`, ${day} ${dates.months[month - 1]} ${year}$`));
  await pressControl('Apply');
}

/** Fills the open time picker with a 24-hour `HH:mm` time and applies it. */
export async function pickTime(time: string) {
  await fillField('Hour', time.slice(0, 2));
  await fillField('Minute', time.slice(3));
  await pressControl(parseTime(time).hour < 12 ? 'AM' : 'PM', 'radio');
  await pressControl('Apply');
}

/** Opens the Day view of a date that is in the visible month grid. */
export async function openDay(date: string) {
  await fireEvent.press(await screen.findByTestId(`day-cell-${date}`));
}

/** Swipes once for each of `translationsX`, without a render between the swipes. */
export async function swipePager(testId: 'month-pager' | 'day-pager', ...translationsX: number[]) {
  await act(() => {
    for (const translationX of translationsX) {
      fireGestureHandler(getByGestureTestId(testId), [{ translationX, velocityX: 0 }]);
    }
  });
}
