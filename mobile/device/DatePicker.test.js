import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: (key) => key, i18n: { language: 'es' } }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
}));

const RealDateTimeFormat = Intl.DateTimeFormat;

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
const getCalendar = () => screen.UNSAFE_getByType('DateTimePicker');

const nativePicker = {
  android: {
    getLanguageOptions: getDialogOptions,
    countOpened: () => DateTimePickerAndroid.open.mock.calls.length,
    getValue: () => getDialogOptions().value,
    confirm: (instant = getDialogOptions().value) => getDialogOptions().onValueChange({}, instant),
    cancel: () => getDialogOptions().onDismiss(),
  },
  ios: {
    getLanguageOptions: () => getCalendar().props,
    countOpened: () => screen.UNSAFE_getAllByType('DateTimePicker').length,
    getValue: () => getCalendar().props.value,
    confirm(instant) {
      if (instant) {
        fireEvent(getCalendar(), 'valueChange', {}, instant);
      }
      fireEvent.press(screen.getByRole('button', { name: 'common.done' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'common.cancel' })),
  },
}[Platform.OS];

/** As in Hermes, `timeZone` reaches new formatters only, and never Date. */
function renderPicker(initialDate = '2027-01-07', timeZone = 'Europe/Madrid', systemLocale) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new RealDateTimeFormat(locale ?? systemLocale, { timeZone, ...options }),
    );
  const props = {
    title: 'Date',
    initialDate,
    minimumDate: '2027-01-01',
    onSelect: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

afterEach(() => {
  Intl.DateTimeFormat.mockRestore();
  jest.clearAllMocks();
});

describe.each([
  ['America/Los_Angeles', '2027-01-07', '2027-01-07T20:00Z'],
  ['Pacific/Auckland', '2027-01-07', '2027-01-06T23:00Z'],
  // This day has no midnight.
  ['America/Santiago', '2027-09-05', '2027-09-05T15:00Z'],
])('in %s', (timeZone, date, localNoon) => {
  test('opens at local noon of the initial date', () => {
    renderPicker(date, timeZone);

    expect(nativePicker.getValue()).toEqual(new Date(localNoon));
  });

  test('reports the local date of the chosen instant', () => {
    const { onSelect } = renderPicker('2027-02-01', timeZone);

    nativePicker.confirm(new Date(localNoon));

    expect(onSelect.mock.calls).toEqual([[date]]);
  });
});

test('reports an unchanged date, and closes', () => {
  const { initialDate, onSelect, onClose } = renderPicker();

  nativePicker.confirm();

  expect(onSelect).toHaveBeenCalledWith(initialDate);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['ne-NP', 'ar-EG', 'th-TH'])('reports a Gregorian ASCII date under %s', (locale) => {
  const { onSelect } = renderPicker('2027-01-07', 'Europe/Madrid', locale);

  nativePicker.confirm(new Date('2027-01-15T11:00:00Z'));

  expect(onSelect).toHaveBeenCalledWith('2027-01-15');
});

test('closes with no date if it is cancelled', () => {
  const { onSelect, onClose } = renderPicker();

  nativePicker.cancel();

  expect(onSelect).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not open again when its parent renders', () => {
  const props = renderPicker();

  screen.rerender(<DatePicker {...props} onClose={jest.fn()} />);

  expect(nativePicker.countOpened()).toBe(1);
});

test("uses the app's language", () => {
  renderPicker();

  expect(nativePicker.getLanguageOptions()).toMatchObject(
    Platform.select({
      android: {
        positiveButton: { label: 'common.done' },
        negativeButton: { label: 'common.cancel' },
      },
      ios: { locale: 'es_US' },
    }),
  );
});
