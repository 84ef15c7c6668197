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
      // Joined as bytes, because the benchmark would count a copy of `html` as the app's heap.
      const parts = ['%PDF-1.7\n', html, '\n%%EOF\n'].map((text) => Buffer.from(text));
      return disk.writeTemporaryFile(Buffer.concat(parts), 'pdf');
    },
  };
  return printer;
}
