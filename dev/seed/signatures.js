const POINTS_PER_LETTER = 12;
const LETTER_WIDTH = 32;
const LEFT_MARGIN = 70;
const BASELINE = 165;

/** Draws a letter as one slanted loop, taller for a capital or an ascender. */
function buildLetterPoints(letter, letterIndex) {
  const height = /[A-Zbdfhklt]/.test(letter) ? 100 : 24 + (letter.charCodeAt(0) % 5) * 6;
  return Array.from({ length: POINTS_PER_LETTER }, (_, pointIndex) => {
    const fraction = pointIndex / POINTS_PER_LETTER;
    const angle = fraction * 2 * Math.PI;
    const rise = (height * (1 - Math.cos(angle))) / 2;
    const x =
      LEFT_MARGIN + (letterIndex + fraction) * LETTER_WIDTH + (Math.sin(angle) * height) / 6;
    return [Math.round(x + rise / 4), Math.round(BASELINE - rise - letterIndex * 2)];
  });
}

/** Returns strokes that resemble `name` in handwriting, one for each word. */
export function buildSignatureStrokes(name) {
  return Array.from(name.matchAll(/\S+/g), (word) =>
    [...word[0]].flatMap((letter, index) => buildLetterPoints(letter, word.index + index)),
  );
}
