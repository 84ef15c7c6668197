// Jest computes no layout, so a virtualized list stays at its first rows until it gets these events.
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { runUntilIdle } from './idle.js';

const WIDTH = 390;
const ROW_HEIGHT = 300;
const ROWS_PER_VIEWPORT = 2;
const VIEWPORT = { x: 0, y: 0, width: WIDTH, height: ROW_HEIGHT * ROWS_PER_VIEWPORT };

/** Returns the scroll view of the visible list. */
export function getList() {
  return screen
    .UNSAFE_getAllByType('RCTScrollView')
    .findLast((view) => view.props.getItemCount && !isHiddenFromAccessibility(view));
}

function listCells(list) {
  return list.findAll(({ props }) => props.onCellLayout && props.cellKey !== undefined);
}

function sendScrollEvents(list, rowIndex) {
  const cells = listCells(list);
  const contentHeight = (cells.at(-1).props.index + 1) * ROW_HEIGHT;
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  for (const cell of cells) {
    const layout = { ...VIEWPORT, y: cell.props.index * ROW_HEIGHT, height: ROW_HEIGHT };
    fireEvent(cell.children[0].findByType('View'), 'layout', { nativeEvent: { layout } });
  }
  fireEvent(list, 'contentSizeChange', WIDTH, contentHeight);
  fireEvent.scroll(list, {
    timeStamp: Date.now(),
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: WIDTH, height: contentHeight },
      layoutMeasurement: VIEWPORT,
    },
  });
}

/** Scrolls the visible list down, as far as it has rendered each time, to the 0-based `rowIndex`. */
export async function scrollToRow(rowIndex) {
  const list = getList();
  let currentIndex = -1;
  while (currentIndex < rowIndex) {
    const nextIndex = Math.min(listCells(list).at(-1).props.index, rowIndex);
    if (nextIndex === currentIndex) {
      throw new Error(`The list ends at row ${currentIndex}, before rowIndex ${rowIndex}`);
    }
    await runUntilIdle(() => sendScrollEvents(list, nextIndex));
    currentIndex = nextIndex;
  }
}
