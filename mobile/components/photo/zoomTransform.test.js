import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoomTransform.js';

// The photo is 400 by 300 at scale 1, with a margin of 250 above and below.
const VIEWPORT = { width: 400, height: 800, aspectRatio: 4 / 3 };
const CENTER = { focalX: 200, focalY: 400 };

function buildTransform(overrides) {
  return { ...IDENTITY_TRANSFORM, ...overrides };
}

/** Matches a transform, without distinguishing 0 from -0. */
function matchTransform(overrides) {
  const { scale, translateX, translateY } = buildTransform(overrides);
  return { scale, translateX: expect.closeTo(translateX), translateY: expect.closeTo(translateY) };
}

describe('panTransform', () => {
  test('does not move a photo that fits its viewport', () => {
    const transform = panTransform(IDENTITY_TRANSFORM, VIEWPORT, { changeX: 50, changeY: -50 });

    expect(transform).toEqual(matchTransform({ translateX: 0, translateY: 0 }));
  });

  test('adds the change to the translation of an enlarged photo', () => {
    const previous = buildTransform({ scale: 4, translateX: 10, translateY: 20 });

    const transform = panTransform(previous, VIEWPORT, { changeX: 5, changeY: -30 });

    expect(transform).toEqual(matchTransform({ scale: 4, translateX: 15, translateY: -10 }));
  });

  test('stops at the photo’s edges', () => {
    const change = { changeX: -5000, changeY: 5000 };

    const transform = panTransform(buildTransform({ scale: 4 }), VIEWPORT, change);

    expect(transform).toEqual(matchTransform({ scale: 4, translateX: -600, translateY: 200 }));
  });

  test('keeps a tall photo centered while it is narrower than the viewport', () => {
    const viewport = { ...VIEWPORT, aspectRatio: 1 / 8 };
    const change = { changeX: 5000, changeY: 5000 };

    const transform = panTransform(buildTransform({ scale: 2 }), viewport, change);

    expect(transform).toEqual(matchTransform({ scale: 2, translateX: 0, translateY: 400 }));
  });
});

describe('zoomTransform', () => {
  test('keeps the point under the fingers in position', () => {
    const pinch = { scale: 4, focalX: 300, focalY: 350 };

    const transform = zoomTransform(IDENTITY_TRANSFORM, VIEWPORT, pinch);

    expect(transform).toEqual(matchTransform({ scale: 4, translateX: -300, translateY: 150 }));
  });

  test('gives the same result in two steps as in one', () => {
    const focalPoint = { focalX: 300, focalY: 390 };
    const firstStep = zoomTransform(IDENTITY_TRANSFORM, VIEWPORT, { scale: 3, ...focalPoint });

    const transform = zoomTransform(firstStep, VIEWPORT, { scale: 5, ...focalPoint });

    expect(transform).toEqual(matchTransform({ scale: 5, translateX: -400, translateY: 40 }));
  });

  test('enlarges at most six times', () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, VIEWPORT, { scale: 50, ...CENTER }).scale).toBe(6);
  });

  test('centers the photo at its full size when it is pinched smaller', () => {
    const previous = buildTransform({ scale: 4, translateX: -600, translateY: 200 });

    const transform = zoomTransform(previous, VIEWPORT, { scale: 0.2, ...CENTER });

    expect(transform).toEqual(matchTransform({ scale: 1, translateX: 0, translateY: 0 }));
  });

  test('does not translate before the viewport is measured', () => {
    const viewport = { ...VIEWPORT, width: 0, height: 0 };

    const transform = zoomTransform(IDENTITY_TRANSFORM, viewport, { scale: 2, ...CENTER });

    expect(transform).toEqual(matchTransform({ scale: 2, translateX: 0, translateY: 0 }));
  });
});
