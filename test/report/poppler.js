// Reads a PDF Buffer with the command-line tools of Poppler.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

function runCommand(command, commandArguments, pdf) {
  return execFileSync(command, commandArguments, { input: pdf, encoding: 'utf8' });
}

/** Returns the text of each page, in drawing order. */
export function readPageTexts(pdf) {
  return runCommand('pdftotext', ['-raw', '-', '-'], pdf).split('\f').slice(0, -1);
}

/** Returns the paper's name, such as 'A4' or 'letter'. */
export function readPaperName(pdf) {
  return runCommand('pdfinfo', ['-'], pdf).match(/^Page size:.*\((\w+)\)$/m)[1];
}

/** Returns the base64 data of each drawn JPEG. One that spans two pages is listed twice. */
export function listDrawnJpegs(pdf) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rondalog-pdf-'));
  try {
    runCommand('pdfimages', ['-j', '-', path.join(outputDirectory, 'image')], pdf);
    return fs
      .readdirSync(outputDirectory)
      .sort()
      .map((fileName) => fs.readFileSync(path.join(outputDirectory, fileName), 'base64'));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns the distinct [x, y] points of each stroke of the signature in a one-page `pdf`. */
export function readSignatureStrokes(pdf) {
  const svg = runCommand('pdftocairo', ['-svg', '-', '-'], pdf);
  const pathData = svg.match(/<path [^>]*stroke-linecap\W+round[^>]* d="([^"]+)"/)[1];
  return pathData.match(/M[^M]+/g).map((subpath) => {
    const points = subpath.match(/[\d.-]+ [\d.-]+/g);
    return [...new Set(points)].map((point) => point.split(' ').map(Math.round));
  });
}
