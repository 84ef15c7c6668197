const MARGIN = 42;
const A4 = { width: 595, height: 842, margin: MARGIN };
const LETTER = { width: 612, height: 792, margin: MARGIN };

const LETTER_REGION_CODES = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns `{ width, height, margin }` in points for the ISO 3166 `regionCode`, or A4 for null. */
export function getPaper(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
