// Each scene is `{ setting, hazard, remedy }`. A photo draws the setting and one of the other two.
import {
  COLORS,
  drawBox,
  drawCarton,
  drawDrum,
  drawEllipse,
  drawLine,
  drawLoadedPallet,
  drawPuddle,
  drawSeries,
  drawShadow,
  drawShape,
  drawSign,
} from './shapes.js';

const { black, blue, cardboard, darkSteel, green, orange, red, steel, white, yellow } = COLORS;

function drawGasCylinder(x, fill, tiltDegrees = 0) {
  return [
    drawShadow(x + 35, 478, 60),
    `<g transform="rotate(${tiltDegrees} ${x + 70} 480)">`,
    drawBox([x + 26, 160, 18, 40], '#c7a43e'),
    drawBox([x + 16, 152, 38, 10], black),
    drawBox([x, 192, 70, 120], white, 34),
    drawBox([x, 240, 70, 240], fill, 6),
    drawSign([x + 8, 285, 54, 30], 'GAS', white, black),
    '</g>',
  ];
}

export const EXIT_SCENE = {
  setting: [
    drawBox([295, 125, 210, 278], darkSteel),
    drawBox([307, 137, 186, 264], '#39785a'),
    drawBox([320, 275, 160, 14], white, 6),
    drawSign([335, 68, 130, 48], 'EXIT', green),
    drawLine(
      'M290 405L225 530H575L510 405M262 462l90-55M250 528l190-121M360 528l158-100M470 528l72-50',
      yellow,
      8,
    ),
  ],
  hazard: [drawShadow(400, 498, 250), drawLoadedPallet(215, 460, 3), drawLoadedPallet(402, 472, 4)],
  remedy: [drawSign([320, 190, 160, 36], 'KEEP CLEAR', blue)],
};

export const EXTINGUISHER_SCENE = {
  setting: [
    drawSign([255, 110, 290, 44], 'FIRE EXTINGUISHER', red),
    drawBox([320, 168, 160, 226], white),
    drawLine('M320 168h160v226H320z', red, 7),
    drawBox([390, 205, 20, 90], darkSteel),
  ],
  hazard: [
    drawLine('M366 378V256q0-32 34-34 34 2 34 34v122z', '#00000020', 4),
    drawLine('M360 300q-4-20 40-20t40 20', black, 7),
  ],
  remedy: [
    drawBox([390, 200, 20, 30], steel),
    drawBox([364, 222, 72, 160], red, 24),
    drawSign([372, 285, 56, 36], 'ABC', white, black),
    drawLine('M395 200l48-14m-44 20h44M390 212c-50 0-44 60-42 120', black, 8),
    drawEllipse([402, 216, 9], white),
    drawEllipse([402, 215, 4], green),
  ],
};

export const DRUM_SCENE = {
  setting: [
    drawSign([275, 120, 250, 44], 'CHEMICAL STORE', yellow, black),
    drawShadow(400, 470, 220),
  ],
  hazard: [
    drawPuddle(400, 452, '#8a9a2c'),
    drawDrum(255, 262),
    drawDrum(405, 270),
    drawLine('M505 418q-6 30 2 62m12-60v36', '#a9ba38', 8),
  ],
  remedy: [
    drawShape('M240 405h320l25 28H215z', black),
    drawDrum(260, 222),
    drawDrum(410, 222),
    drawSign([215, 433, 370, 50], 'SPILL PALLET', yellow, black),
  ],
};

export const CYLINDER_SCENE = {
  setting: [
    drawSign([250, 85, 300, 40], 'CHAIN ALL CYLINDERS', blue),
    drawBox([220, 325, 360, 14], darkSteel),
  ],
  hazard: [
    drawLine('M228 335q-10 60 4 110', black, 5),
    drawGasCylinder(262, green, 19),
    drawGasCylinder(430, '#7a2a26'),
    drawGasCylinder(540, black, 6),
  ],
  remedy: [
    [green, '#7a2a26', black].map((fill, index) => drawGasCylinder(280 + index * 85, fill)),
    drawSeries(22, 16, (offset) => drawLine(`M${224 + offset} 333q9-10 18 0-9 10-18 0`, yellow, 3)),
  ],
};

export const RACKING_SCENE = {
  setting: [
    drawShadow(400, 505, 400),
    drawSeries(2, 300, (offset) => [
      drawLoadedPallet(160 + offset, 222, 2),
      drawLoadedPallet(160 + offset, 462, 2),
    ]),
    drawSeries(2, 190, (offset) => drawBox([100, 60 + offset, 600, 24], orange)),
    drawLine('M100 0V505M700 0V505M400 0V340', blue, 26),
    drawSeries(14, 24, (offset) => drawEllipse([400, 10 + offset, 3, 5], black)),
  ],
  hazard: [
    drawLine('M400 340l6 40 32 45-34 42-4 38', blue, 26),
    drawLine('M418 408l22 6m-18 6l24 6m-26 6l16 6', white, 3),
    drawLine('M300 590q40-50 90-70m-10 76q20-40 60-66', '#00000040', 16),
  ],
  remedy: [
    drawLine('M400 340V505', blue, 26),
    drawBox([372, 395, 56, 125], yellow, 10),
    drawSeries(3, 36, (offset) => drawShape(`M372 ${425 + offset}l56-20v16l-56 20z`, black)),
  ],
};

export const WASTE_SCENE = {
  setting: [
    drawShadow(400, 500, 220),
    drawSeries(2, 200, (offset) => drawEllipse([300 + offset, 484, 20], black)),
    drawShape('M250 290h300l-24 185H274z', '#2f6b45'),
    drawBox([238, 278, 324, 20], '#245536', 6),
    drawSign([335, 350, 130, 44], 'WASTE', white, black),
  ],
  hazard: [
    drawShape('M395 278l20-120 95 25-10 95z', cardboard),
    drawCarton(262, 216),
    drawShape('M335 278c-20-50 20-75 45-78l-8-20h30l-8 20c40 8 70 40 50 78z', black),
    drawShape('M470 278q10-50 60-36t40 90l-22-14-8-36z', '#e6ebee'),
    drawCarton(175, 450),
    drawShape('M520 530c-20-50 20-75 45-78l-8-20h30l-8 20c40 8 70 40 50 78z', black),
    drawShape('M300 525l110-12 36 34-120 14z', cardboard),
    drawLine('M240 550c60 40 80-50 150 10s90-30 130 0', blue, 4),
  ],
  remedy: [
    drawShape('M240 278q10-34 160-34t160 34z', '#245536'),
    drawLine('M365 244v-12h70v12', black, 6),
  ],
};
