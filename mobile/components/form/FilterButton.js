import { StyleSheet } from 'react-native';

import { PickerButton } from './PickerButton.js';

/** A list filter. A `value` of null, offered as `allLabel`, filters nothing. */
export function FilterButton({ label, allLabel, options, value, onChange }) {
  return (
    <PickerButton
      label={label}
      placeholder={label}
      options={[{ value: null, label: allLabel }, ...options]}
      value={value}
      onChange={onChange}
      tone={value === null ? undefined : 'primary'}
      textVariant="label"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
