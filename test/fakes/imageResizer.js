import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

function createPipeline(uri, maxEdge) {
  return sharp(fileURLToPath(uri))
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
}

async function resizeImage(uri, { maxEdge, quality }) {
  const { data, info } = await createPipeline(uri, maxEdge)
    .flatten({ background: 'white' })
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
    async resizeToPngFile(uri, { maxEdge }) {
      return disk.writeTemporaryFile(await createPipeline(uri, maxEdge).png().toBuffer(), 'png');
    },
  };
}
