import { getDocumentAsync } from 'expo-document-picker';

// The library opens the browser's file chooser. Only expo-file-system is missing in a browser.
export const documentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size } : null;
  },
};
