// SVG fragments for an 800 × 600 scene whose wall meets the floor at y = 400.

export const COLORS = {
  black: '#23262a',
  blue: '#24599c',
  cardboard: '#c39a62',
  copper: '#e08a3c',
  green: '#168a4a',
  orange: '#e2701d',
  red: '#c9261f',
  steel: '#8b949c',
  darkSteel: '#4b535b',
  white: '#f4f4ef',
  wood: '#a97c45',
  yellow: '#f0c020',
};

const OUTLINE = 'stroke="#000" stroke-opacity="0.3" stroke-width="1.5"';

export function drawBox([x, y, width, height], fill, radius = 2) {
  const geometry = `x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`;
  return `<rect ${geometry} fill="${fill}"/><rect ${geometry} fill="url(#shading)" ${OUTLINE}/>`;
}

export function drawEllipse([x, y, radiusX, radiusY = radiusX], fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawShape(pathData, fill) {
  return `<path d="${pathData}" fill="${fill}" ${OUTLINE}/>`;
}

export function drawLine(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawShadow(x, y, radius) {
  return drawEllipse([x, y, radius, radius / 6], 'url(#shadow)');
}

export function drawSign([x, y, width, height], text, fill, color = COLORS.white) {
  return [
    drawBox([x, y, width, height], fill, 4),
    `<text x="${x + width / 2}" y="${y + height * 0.7}" font-size="${height * 0.55}" fill="${color}" font-family="sans-serif" font-weight="bold" text-anchor="middle">${text}</text>`,
  ];
}

/** Returns `count` results of `drawPart(offset)`, with offsets 0, `spacing`, 2 × `spacing`… */
export function drawSeries(count, spacing, drawPart) {
  return Array.from({ length: count }, (_, index) => drawPart(index * spacing));
}

export function drawCarton(x, y) {
  return [
    drawBox([x, y, 84, 62], COLORS.cardboard),
    drawBox([x + 36, y, 12, 24], '#e0c89c'),
    drawBox([x + 8, y + 38, 26, 15], COLORS.white),
  ];
}

/** `y` is the top of the pallet, which is 180 wide. */
export function drawLoadedPallet(x, y, layerCount) {
  return [
    drawSeries(3, 78, (offset) => drawBox([x + offset, y + 8, 24, 14], COLORS.wood)),
    drawSeries(2, 20, (offset) => drawBox([x, y + offset, 180, 8], COLORS.wood)),
    drawSeries(layerCount, 62, (offset) => [
      drawCarton(x + 5, y - 62 - offset),
      drawCarton(x + 91, y - 62 - offset),
    ]),
  ];
}

/** `x` and `y` are the top left of the drum, which is 130 × 200. */
export function drawDrum(x, y) {
  return [
    drawBox([x, y, 130, 200], COLORS.blue, 12),
    drawSeries(2, 90, (offset) => drawLine(`M${x} ${y + 55 + offset}q65 14 130 0`, '#163b6b', 5)),
    drawEllipse([x + 65, y + 6, 65, 13], '#4a7fc0'),
    drawEllipse([x + 95, y + 5, 10, 4], COLORS.white),
    drawShape(`M${x + 65} ${y + 76}l30 30-30 30-30-30z`, COLORS.white),
    drawLine(`M${x + 65} ${y + 76}l30 30-30 30-30-30z`, COLORS.red, 5),
    drawLine(`M${x + 65} ${y + 93}v15m0 10v1`, COLORS.black, 6),
  ];
}

export function drawPuddle(x, y, fill) {
  return [
    drawShape(
      `M${x} ${y}c70-14 150-6 160 18s80 18 50 48-130 14-190 26-170-4-150-36-50-34 20-44 70-4 110-12z`,
      fill,
    ),
    drawLine(`M${x - 70} ${y + 40}q50-18 110-14m20 28q30 4 60-4`, '#ffffff55', 5),
  ];
}

export function drawVoltageWarning(x, y) {
  return [
    drawShape(`M${x} ${y}l42 72h-84z`, COLORS.yellow),
    drawLine(`M${x} ${y}l42 72h-84zm4 24l-12 20h16l-12 20`, COLORS.black, 5),
  ];
}

/** Returns the SVG document of `parts`, a nested array of fragments, in an empty hall. */
export function drawHall(parts, { zoom, tiltDegrees }) {
  const room = [
    drawShape('M-99-99H899V400H-99z', '#d5d6cf'),
    drawShape('M-99 290H899V400H-99z', '#8fa3a8'),
    drawSeries(8, 48, (offset) => drawLine(`M-99 ${offset + 2}H899`, '#00000012', 2)),
    drawShape('M-99 400H899V699H-99z', 'url(#floor)'),
    drawSeries(5, 200, (offset) =>
      drawLine(`M${offset} 400L${offset * 2.2 - 480} 699`, '#00000018', 2),
    ),
    drawBox([-99, 22, 998, 14], COLORS.steel),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="768" viewBox="0 0 800 600">
    <linearGradient id="shading"><stop stop-opacity="0.08"/><stop offset="0.3" stop-color="#fff" stop-opacity="0.16"/><stop offset="1" stop-opacity="0.22"/></linearGradient>
    <linearGradient id="floor" x2="0" y2="1"><stop stop-color="#7c7e7c"/><stop offset="1" stop-color="#b0b0aa"/></linearGradient>
    <radialGradient id="shadow"><stop offset="0.5" stop-opacity="0.4"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <radialGradient id="vignette" r="0.75"><stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/></radialGradient>
    <g transform="translate(400 340) rotate(${tiltDegrees}) scale(${zoom}) translate(-400 -340)">${[room, parts].flat(Infinity).join('')}</g>
    <rect width="800" height="600" fill="url(#vignette)"/>
  </svg>`;
}
