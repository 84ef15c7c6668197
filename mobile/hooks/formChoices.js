/**
 * Clears each form field whose value is not the id of one of its `recordsByFieldName`, as after
 * a pull that removed the record. Validation then asks for a new choice.
 */
export function clearRemovedChoices({ getValues, setValue }, recordsByFieldName) {
  for (const [fieldName, records] of Object.entries(recordsByFieldName)) {
    const selectedId = getValues(fieldName);
    if (!records.some(({ id }) => id === selectedId)) {
      setValue(fieldName, null);
    }
  }
}
