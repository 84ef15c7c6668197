import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Android cannot infer the MIME type of a file whose name has non-ASCII letters.
const MIME_TYPES_BY_EXTENSION = { '.pdf': 'application/pdf' };

export function createSharing() {
  let pendingShare = null;

  return {
    async shareFile(uri, { mimeType, title }) {
      // While a share sheet is open, Android rejects a second call and iOS stacks a second sheet.
      pendingShare ??= shareAsync(uri, { mimeType, dialogTitle: title }).finally(() => {
        pendingShare = null;
      });
      await pendingShare;
    },

    async openFile(uri) {
      const file = new File(uri);
      await file.preview({ mimeType: MIME_TYPES_BY_EXTENSION[file.extension] });
    },
  };
}
