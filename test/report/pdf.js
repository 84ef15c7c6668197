// Reads a PDF Buffer with PDF.js. Its legacy build is the one for Node.
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const POINTS_PER_INCH = 72;
const MILLIMETRES_PER_INCH = 25.4;
const ROUND_LINE_CAP = 1;
const MOVE_TO_COMMAND = 0;
const OPERATOR_NAMES = new Map(Object.entries(OPS).map(([name, code]) => [code, name]));

/** Returns the result of `readPage(page, document)` for each page of `pdf`. */
async function mapPages(pdf, readPage) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const results = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    results.push(await readPage(await document.getPage(pageNumber), document));
  }
  await document.destroy();
  return results;
}

/** Returns `[{ name, args }]` for the drawing operators of all pages. */
async function listOperators(pdf) {
  const operatorLists = await mapPages(pdf, (page) => page.getOperatorList());
  return operatorLists.flatMap(({ fnArray, argsArray }) =>
    fnArray.map((code, index) => ({ name: OPERATOR_NAMES.get(code), args: argsArray[index] })),
  );
}

/** Returns the text of each page, in drawing order. */
export function readPageTexts(pdf) {
  return mapPages(pdf, async (page) => {
    const { items } = await page.getTextContent();
    return items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
  });
}

/** Returns each page's ImageData at `dotsPerInch`. */
export function renderPages(pdf, dotsPerInch) {
  return mapPages(pdf, async (page, { canvasFactory }) => {
    const viewport = page.getViewport({ scale: dotsPerInch / POINTS_PER_INCH });
    const { canvas, context } = canvasFactory.create(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    return context.getImageData(0, 0, canvas.width, canvas.height);
  });
}

/** Returns the target of each clickable link. */
export async function listLinkUrls(pdf) {
  const annotations = await mapPages(pdf, (page) => page.getAnnotations());
  return annotations.flat().map(({ url }) => url);
}

/** Returns the first page's `[width, height]` in whole millimetres. */
export async function readPaperSize(pdf) {
  const [viewBox] = await mapPages(pdf, (page) => page.view);
  return viewBox
    .slice(2)
    .map((points) => Math.round((points * MILLIMETRES_PER_INCH) / POINTS_PER_INCH));
}

/** Returns `{ width, height }` of each drawn image. One that spans two pages is listed twice. */
export async function listDrawnImages(pdf) {
  return (await listOperators(pdf))
    .filter(({ name }) => name === 'paintImageXObject')
    .map(({ args: [, width, height] }) => ({ width, height }));
}

/** Returns the distinct [x, y] points of each stroke of the signature, the path with round caps. */
export async function readSignatureStrokes(pdf) {
  const operators = await listOperators(pdf);
  const capIndex = operators.findIndex(
    ({ name, args }) => name === 'setGState' && new Map(args[0]).get('LC') === ROUND_LINE_CAP,
  );
  const [, [pathData]] = operators
    .slice(capIndex)
    .find(({ name }) => name === 'constructPath').args;
  const strokes = [];
  for (let index = 0; index < pathData.length; index += 3) {
    const [command, x, y] = pathData.slice(index, index + 3).map(Math.round);
    if (command === MOVE_TO_COMMAND) {
      strokes.push(new Map());
    }
    strokes.at(-1).set(`${x} ${y}`, [x, y]);
  }
  return strokes.map((points) => Array.from(points.values()));
}
