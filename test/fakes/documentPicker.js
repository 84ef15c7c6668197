/** Returns a picker that gives the files queued with `queueDocument`, and is cancelled if there is none. */
export function createFakeDocumentPicker(disk) {
  const queuedDocuments = [];
  return {
    /** `content` is a string or the file's bytes. */
    queueDocument({ name, content }) {
      const uri = disk.writeTemporaryFile(content, name.split('.').at(-1));
      queuedDocuments.push({ uri, name, byteCount: Buffer.byteLength(content) });
    },

    pickDocument: async () => queuedDocuments.shift() ?? null,
  };
}
