import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

async function resizeImage(uri, { maxEdge, quality }) {
  const { data, info } = await sharp(fileURLToPath(uri))
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

export function createFakeImageResizer(disk) {
  return {
    async resizeToFile(uri, options) {
      const { jpeg, width, height } = await resizeImage(uri, options);
      return { uri: disk.writeTemporaryFile(jpeg, 'jpg'), width, height };
    },
    async resizeToBase64(uri, options) {
      const { jpeg, width, height } = await resizeImage(uri, options);
      return { base64: jpeg.toString('base64'), width, height };
    },
  };
}
