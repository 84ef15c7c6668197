/** Returns a printer that sends the HTML to the preview server, which prints it with Chromium. */
export function createPrinter(previewServerUrl) {
  return {
    usesCssMargins: true,

    async printToFile({ html, paper: { width, height } }) {
      const response = await fetch(`${previewServerUrl}/print?width=${width}&height=${height}`, {
        method: 'POST',
        headers: { 'Content-Type': 'text/html; charset=utf-8' },
        body: html,
      });
      if (!response.ok) {
        throw new Error(`Printing failed with status ${response.status}: ${await response.text()}`);
      }
      return URL.createObjectURL(await response.blob());
    },
  };
}
