import { layout } from '../../styles/layout.js';
import { PickerButton } from './PickerButton.js';

/** A list filter. A `value` of null, offered as `allLabel`, filters nothing. */
export function FilterButton({ label, placeholder = label, allLabel, options, value, onChange }) {
  return (
    <PickerButton
      label={label}
      placeholder={placeholder}
      options={[{ value: null, label: allLabel }, ...options]}
      value={value}
      onChange={onChange}
      tone={value === null ? undefined : 'primary'}
      textVariant="label"
      style={layout.growInRow}
    />
  );
}
