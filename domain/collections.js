/** Returns a Map from each value of the field `fieldName` to the `records` that have it. */
export function groupRecordsBy(records, fieldName) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[fieldName])) {
      groups.set(record[fieldName], []);
    }
    groups.get(record[fieldName]).push(record);
  }
  return groups;
}

/** Returns `values` in consecutive arrays of at most `chunkSize`. */
export function splitIntoChunks(values, chunkSize) {
  const chunks = [];
  for (let index = 0; index < values.length; index += chunkSize) {
    chunks.push(values.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Returns the sum of the field `fieldName` over `records`. */
export function sumField(records, fieldName) {
  return records.reduce((sum, record) => sum + record[fieldName], 0);
}

/** Returns an object with the sum of each of `fieldNames` over `records`. */
export function sumFields(records, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, sumField(records, name)]));
}

/** Returns the values of `fieldName` in `records`, without null and undefined. Arrays are flattened. */
export function listFieldValues(records, fieldName) {
  return records.flatMap((record) => record[fieldName] ?? []);
}
