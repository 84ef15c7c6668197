import { useAutosavedText } from '../../hooks/textFields.js';
import { TextField } from './TextField.js';

/** A draft inspection's text `field`, saved at each keystroke and validated with `schema`. */
export function AutosavedTextField({ field, storedText, schema, ...textFieldProps }) {
  const { text, hasSaveError, changeText, commitChanges } = useAutosavedText(field, storedText);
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
