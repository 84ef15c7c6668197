import { useAutosavedText } from '../../hooks/textFields.js';
import { TextField } from './TextField.js';

/** A TextField for `autosave`, a result of useAutosavedText, validated with `schema`. */
export function BoundTextField({ autosave, schema, ...textFieldProps }) {
  const { text, hasSaveError, changeText, commitChanges } = autosave;
  const validationKey = schema.safeParse(text).error?.issues[0].message;

  return (
    <TextField
      value={text}
      onChangeText={changeText}
      onBlur={commitChanges}
      errorKey={hasSaveError ? 'errors.textNotSaved' : validationKey}
      {...textFieldProps}
    />
  );
}

/** A text `field` that is saved at each keystroke. It takes the other props of BoundTextField. */
export function AutosavedTextField({ field, storedText, ...fieldProps }) {
  return <BoundTextField autosave={useAutosavedText(field, storedText)} {...fieldProps} />;
}
