// A transform scales a photo about the center of its viewport, then translates it.
// `viewport` is `{ width, height, aspectRatio }`, where `aspectRatio` is the photo's.

const MAX_SCALE = 6;

export const IDENTITY_TRANSFORM = { scale: 1, translateX: 0, translateY: 0 };

function clampTranslation(translation, photoLength, viewportLength) {
  'worklet';
  const maxTranslation = Math.max(photoLength - viewportLength, 0) / 2;
  return Math.min(Math.max(translation, -maxTranslation), maxTranslation);
}

/** Moves `transform` by `changeX` and `changeY`, as far as the photo's edges allow. */
export function panTransform({ scale, translateX, translateY }, viewport, { changeX, changeY }) {
  'worklet';
  const photoWidth = Math.min(viewport.width, viewport.height * viewport.aspectRatio) * scale;
  const photoHeight = photoWidth / viewport.aspectRatio;
  return {
    scale,
    translateX: clampTranslation(translateX + changeX, photoWidth, viewport.width),
    translateY: clampTranslation(translateY + changeY, photoHeight, viewport.height),
  };
}

/** Changes `transform` to `scale`, keeping the photo's point at `focalX`, `focalY` where it is. */
export function zoomTransform(transform, viewport, { scale, focalX, focalY }) {
  'worklet';
  const nextScale = Math.min(Math.max(scale, 1), MAX_SCALE);
  const growthRatio = nextScale / transform.scale - 1;
  return panTransform({ ...transform, scale: nextScale }, viewport, {
    changeX: (viewport.width / 2 + transform.translateX - focalX) * growthRatio,
    changeY: (viewport.height / 2 + transform.translateY - focalY) * growthRatio,
  });
}
