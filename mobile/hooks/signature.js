import { useRef, useState } from 'react';

/**
 * Holds the strokes drawn for `content`; they are dropped when `content` changes, which sets
 * `isOutdated`. `getStrokes` also returns points that are not rendered yet. A null `point` is ignored.
 */
export function useSignatureStrokes(content) {
  const [drawing, setDrawing] = useState({ content, strokes: [] });
  const latestDrawingRef = useRef(drawing);
  const selectStrokes = (candidate) => (candidate.content === content ? candidate.strokes : []);
  const getStrokes = () => selectStrokes(latestDrawingRef.current);

  function setStrokes(strokes) {
    latestDrawingRef.current = { content, strokes };
    setDrawing(latestDrawingRef.current);
  }

  function startStroke(point) {
    if (point) {
      setStrokes([...getStrokes(), [point]]);
    }
  }

  function extendStroke(point) {
    const strokes = getStrokes();
    if (point && strokes.length > 0) {
      setStrokes([...strokes.slice(0, -1), [...strokes.at(-1), point]]);
    }
  }

  return {
    strokes: selectStrokes(drawing),
    isOutdated: drawing.content !== content && drawing.strokes.length > 0,
    getStrokes,
    startStroke,
    extendStroke,
    clearStrokes: () => setStrokes([]),
  };
}
