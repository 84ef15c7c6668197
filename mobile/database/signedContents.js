/** Returns the parsed signed content, or null if the phone has none for `inspectionId`. */
export async function getSignedContent(database, inspectionId) {
  const row = await database.queryOne(
    'SELECT signedContent FROM signedContents WHERE inspectionId = ?',
    [inspectionId],
  );
  return row && JSON.parse(row.signedContent);
}

/** Stores the `signedContent` JSON string byte for byte, because `contentHash` covers it. */
export function insertSignedContent(database, inspectionId, signedContent) {
  return database.run('INSERT INTO signedContents (inspectionId, signedContent) VALUES (?, ?)', [
    inspectionId,
    signedContent,
  ]);
}
