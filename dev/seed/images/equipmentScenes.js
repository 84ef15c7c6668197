// Each scene is `{ setting, hazard, remedy }`. A photo draws the setting and one of the other two.
import {
  COLORS,
  drawBox,
  drawEllipse,
  drawLine,
  drawPuddle,
  drawSeries,
  drawShadow,
  drawShape,
  drawSign,
  drawVoltageWarning,
} from './shapes.js';

const { black, blue, copper, darkSteel, green, orange, red, steel, white, yellow } = COLORS;

export const OIL_LEAK_SCENE = {
  setting: [
    drawLine('M-50 470H850M-50 585H850', yellow, 9),
    drawShadow(390, 440, 230),
    drawSeries(2, 260, (offset) => drawBox([245 + offset, 410, 30, 32], darkSteel)),
    drawBox([230, 270, 320, 145], '#3f7562', 8),
    drawSign([255, 320, 190, 34], 'HYDRAULIC OIL', white, black),
    drawBox([260, 185, 140, 85], blue, 18),
    drawSeries(5, 14, (offset) => drawLine(`M275 ${200 + offset}h110`, '#163b6b', 3)),
    drawBox([440, 215, 70, 55], steel),
    drawEllipse([475, 185, 28], darkSteel),
    drawEllipse([475, 185, 22], white),
    drawLine('M475 185l12-13', red, 3),
    drawLine('M510 240c110-10 110 140 44 140', black, 14),
    drawBox([548, 368, 26, 24], steel),
  ],
  hazard: [
    drawPuddle(440, 455, '#2c2010'),
    drawSeries(4, 18, (offset) => drawEllipse([562, 402 + offset, 4, 7], '#3d2a10')),
  ],
  remedy: [drawBox([548, 366, 30, 28], '#d8b654'), drawShape('M215 432h390l14 24H200z', yellow)],
};

export const BELT_DRIVE_SCENE = {
  setting: [
    drawShadow(400, 490, 330),
    drawBox([130, 455, 540, 34], darkSteel),
    drawBox([165, 330, 170, 125], blue, 20),
    drawBox([410, 165, 220, 290], '#3f7562', 10),
    drawBox([570, 180, 44, 44], yellow),
    drawEllipse([592, 202, 14], red),
    drawEllipse([250, 385, 42], steel),
    drawEllipse([505, 340, 92], steel),
    drawEllipse([505, 340, 70], darkSteel),
    drawLine('M505 265v150m-65-112l130 75m0-75l-130 75', steel, 14),
    drawEllipse([250, 385, 11], black),
    drawEllipse([505, 340, 16], black),
    drawLine('M234 344L471 252A94 94 0 1 1 503 434L249 429A44 44 0 0 1 234 344', black, 11),
  ],
  hazard: [
    drawShape('M190 505h330l60 55H150z', '#00000030'),
    drawSeries(15, 1, (index) =>
      drawLine(`M${205 + index * 21} 505L${170 + index * 28} 560`, yellow, 2),
    ),
    drawLine('M190 505h330l60 55H150z', yellow, 9),
  ],
  remedy: [
    drawSeries(29, 15, (offset) => drawLine(`M${190 + offset} 232v218`, yellow, 3)),
    drawSeries(15, 15, (offset) => drawLine(`M185 ${235 + offset}h435`, yellow, 3)),
    drawLine('M185 232h435v218H185z', yellow, 12),
    drawSign([215, 250, 130, 38], 'DANGER', red),
  ],
};

export const ELECTRICAL_PANEL_SCENE = {
  setting: [
    drawSeries(3, 60, (offset) => drawBox([310 + offset, 36, 18, 100], steel)),
    drawShadow(380, 455, 190),
    drawBox([255, 125, 250, 330], '#b9bfc2', 6),
  ],
  hazard: [
    drawBox([272, 142, 216, 296], black),
    drawSeries(2, 80, (rowOffset) =>
      drawSeries(7, 28, (offset) => [
        drawBox([284 + offset, 160 + rowOffset, 24, 50], white),
        drawBox([290 + offset, 176 + rowOffset, 12, 16], blue),
      ]),
    ),
    drawSeries(3, 20, (offset) => drawBox([284, 310 + offset, 192, 10], copper)),
    [red, yellow, blue, green].map((color, index) =>
      drawLine(`M${305 + index * 45} 290c-40 70 50 90 ${10 - index * 12} 140`, color, 5),
    ),
    drawShape('M505 125l125-35v410l-125-45z', '#ccd1d3'),
    drawVoltageWarning(568, 210),
  ],
  remedy: [
    drawBox([267, 137, 226, 306], '#ccd1d3'),
    drawVoltageWarning(380, 185),
    drawSign([330, 275, 100, 34], '400 V', white, black),
    drawBox([280, 280, 14, 56], black, 6),
    drawLine('M279 352v-16q8-12 16 0v16', darkSteel, 4),
    drawBox([273, 348, 28, 26], red, 4),
  ],
};

export const POWER_CABLE_SCENE = {
  setting: [
    drawBox([173, 36, 14, 190], steel),
    drawBox([140, 215, 80, 100], white, 8),
    drawBox([158, 250, 44, 80], blue, 12),
    drawShadow(620, 500, 130),
    drawBox([530, 345, 180, 135], red, 10),
    drawLine('M575 345v-24h90v24', black, 10),
    drawSign([550, 365, 105, 32], 'WELDER', black),
    drawEllipse([680, 382, 14], black),
    drawSeries(2, 120, (offset) => drawEllipse([560 + offset, 482, 20], black)),
  ],
  hazard: [
    drawLine('M180 330c0 130 40 160 150 140M430 455c40-8 60-20 100-20', orange, 20),
    drawLine('M336 463q20-16 40-14', blue, 6),
    drawLine('M336 475q50 8 88-14', green, 6),
    drawLine('M336 469l88-14m-48-6l48 2m-48-2l14-16m-14 16l24-10m-30 24l12 6', copper, 4),
    drawShape('M316 458l22-6 6 30-22 4-16 22-8-10 20-16z', black),
  ],
  remedy: [
    drawLine('M180 330c0 70 90 60 110-110h150c30 100 20 210 90 210', orange, 14),
    drawSeries(3, 60, (offset) => drawBox([300 + offset, 204, 12, 32], darkSteel)),
    drawSign([315, 240, 100, 28], 'TESTED', green),
  ],
};

export const GUARDRAIL_SCENE = {
  setting: [
    drawShadow(400, 540, 380),
    drawSeries(2, 520, (offset) => drawBox([125 + offset, 340, 30, 200], blue)),
    drawLine('M150 460l110-100m390 100L540 360', blue, 12),
    drawBox([-50, 325, 900, 40], darkSteel),
    drawSeries(4, 230, (offset) => drawBox([48 + offset, 150, 14, 176], yellow)),
    drawLine(
      'M-50 152H285M-50 232H285M515 152H850M515 232H850M-50 316H285M515 316H850',
      yellow,
      13,
    ),
  ],
  hazard: [
    drawLine('M285 152l50 8 45 95M515 232l-40 14', yellow, 13),
    drawEllipse([382, 258, 8], '#7a3d16'),
  ],
  remedy: [drawLine('M285 152H515M285 232H515M285 316H515', '#ffd83d', 13)],
};
