/** Returns an upload's body for Node or a browser. `content` is a Blob or a Uint8Array. */
export function createUploadForm(fields, { content, name = 'upload', type }) {
  const form = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) {
    form.append(fieldName, value);
  }
  form.append('file', new Blob([content], { type }), name);
  return form;
}
