import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// The filter is wide, because the server decides by content and explains a refusal. Android's
// providers call a CSV file text/csv, text/comma-separated-values or an application/ type. Videos
// stay excluded there, because the picker copies the file on the main thread.
const MIME_TYPES = Platform.select({ android: ['text/*', 'application/*'], ios: ['*/*'] });

export const documentPicker = {
  /** Calls must not overlap. If Android ends the process meanwhile, the result is lost. */
  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({
      type: MIME_TYPES,
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ uri, name }] = assets;
    // An Android provider need not report a size, so the copy is measured.
    return { uri, name, byteCount: new File(uri).size };
  },
};
