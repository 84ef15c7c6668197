import { useController } from 'react-hook-form';

import { TextField } from './TextField.js';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, onChangeText, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;

  function changeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={registerInput}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      errorKey={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
