/** Returns a sharing service that downloads a file under the name `getFileName(uri)`. */
export function createSharing(getFileName) {
  return {
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = getFileName(uri);
      link.click();
    },

    async openFile(uri) {
      if (window.open(uri, '_blank') === null) {
        throw new Error(`The browser blocked a new tab for uri "${uri}".`);
      }
    },
  };
}
