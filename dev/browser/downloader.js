import axios from 'axios';

/** Unlike the phone's, this downloader holds the file in memory until it is complete. */
export function createDownloader(fileStorage, httpAdapter) {
  return {
    async downloadFile(path, { onProgress, ...request }) {
      const { status, data } = await axios.request({
        ...request,
        adapter: httpAdapter,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status === 200) {
        await fileStorage.writeBytes(path, new Uint8Array(data));
      }
      return { status };
    },
  };
}
