import { MAX_REPORT_HTML_BYTES } from '@rondalog/domain/limits.js';

/** Returns a printer whose output file holds the HTML it was given, so tests can read a report. */
export function createFakePrinter(disk) {
  const printer = {
    usesCssMargins: true,
    printJobs: [],
    async printToFile({ html, paper }) {
      const byteCount = Buffer.byteLength(html);
      if (byteCount > MAX_REPORT_HTML_BYTES) {
        throw new Error(`html has ${byteCount} bytes; the limit is ${MAX_REPORT_HTML_BYTES}`);
      }
      printer.printJobs.push({ html, paper });
      return disk.writeTemporaryFile(`%PDF-1.7\n${html}\n%%EOF\n`, 'pdf');
    },
  };
  return printer;
}
