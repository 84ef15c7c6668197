import { DateModal } from '@rondalog/mobile/components/modal/DateModal.js';

const INPUT_STYLE = { padding: 12, font: '16px system-ui' };

export function DatePicker({ minimumDate, ...modalProps }) {
  return (
    <DateModal
      {...modalProps}
      renderCalendar={(date, setDate) => (
        <input
          type="date"
          aria-label={modalProps.title}
          defaultValue={date}
          min={minimumDate}
          max="9999-12-31"
          // The value is empty while the typed date is incomplete.
          onChange={({ target }) => setDate(target.value || date)}
          style={INPUT_STYLE}
        />
      )}
    />
  );
}
