import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocalDate } from '@rondalog/domain/time.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { DateModal } from '../components/modal/DateModal.js';
import { MAX_BAR_FONT_SCALE, sizes, spacing, tones } from '../styles/theme.js';
import { clock, resolveWallClockTime } from './clock.js';
import { locale } from './locale.js';

// The native pickers exchange instants in the phone's current time zone, which Date's own local
// methods may not know. Noon exists on every day, and midnight does not.
function toInstant(date) {
  return new Date(resolveWallClockTime(`${date}T12:00:00`));
}

function toDate(instant) {
  return getLocalDate(clock.toLocalTimestamp(instant.getTime()));
}

/** Opens the dialog once. The library's own component opens it again when its props change. */
function AndroidDatePicker({ initialDate, minimumDate, onSelect, onClose, onError }) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toInstant(initialDate),
      minimumDate: toInstant(minimumDate),
      // The dialog has no locale option, so its calendar stays in the system's language.
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange(_event, instant) {
        onClose();
        onSelect(toDate(instant));
      },
      onDismiss: onClose,
      onError(error) {
        onClose();
        onError(error);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDatePicker({ minimumDate, ...modalProps }) {
  const { language } = useTranslation().i18n;
  // The region decides the first day of the week.
  const localeIdentifier = [language, locale.getRegionCode()].filter(Boolean).join('_');
  const { width, fontScale } = useWindowDimensions();
  const canShowMonth = width > sizes.narrowScreenWidth && fontScale <= MAX_BAR_FONT_SCALE;
  return (
    <DateModal
      {...modalProps}
      renderCalendar={(date, setDate) => (
        <DateTimePicker
          mode="date"
          display={canShowMonth ? 'inline' : 'spinner'}
          value={toInstant(date)}
          minimumDate={toInstant(minimumDate)}
          onValueChange={(_event, instant) => setDate(toDate(instant))}
          locale={localeIdentifier}
          themeVariant="light"
          accentColor={tones.primary.solid}
          style={styles.calendar}
        />
      )}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  // The native view has its own padding, and needs the dialog's whole width.
  calendar: { alignSelf: 'center', marginHorizontal: -spacing.lg },
});
