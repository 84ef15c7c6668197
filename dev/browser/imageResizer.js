import { encodeBase64, readBlob } from './blobs.js';

async function resizeImage(uri, { maxEdge, quality, type = 'image/jpeg' }) {
  const bitmap = await createImageBitmap(await readBlob(uri), { imageOrientation: 'from-image' });
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (type === 'image/jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { blob: await canvas.convertToBlob({ type, quality }), width, height };
}

export const imageResizer = {
  async resizeToFile(uri, options) {
    const { blob, width, height } = await resizeImage(uri, options);
    return { uri: URL.createObjectURL(blob), width, height };
  },

  async resizeToBase64(uri, options) {
    const { blob, width, height } = await resizeImage(uri, options);
    return { base64: await encodeBase64(blob), width, height };
  },

  async resizeToPngFile(uri, { maxEdge }) {
    const { blob } = await resizeImage(uri, { maxEdge, type: 'image/png' });
    return URL.createObjectURL(blob);
  },
};
