import { toSvgPath } from '@rondalog/domain/strokes.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { SIGNATURE_STROKES } from '../../builders.js';
import {
  answerItem,
  drawSignature,
  enterText,
  pressButton,
  sendStroke,
  signAndComplete,
} from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchReview } from '../support/launch.js';
import { createPhoneWithAnsweredDraft } from '../support/phone.js';
import {
  getButton,
  getDrawnPath,
  getFieldErrors,
  getTitle,
  listAncestors,
} from '../support/queries.js';

let phone;

beforeEach(async () => {
  phone = await createPhoneWithAnsweredDraft();
  jest.spyOn(phone.services, 'captureView');
  await launchReview(phone);
});

describe('the PDF has every stroke', () => {
  test('if Complete is tapped as the finger lifts', async () => {
    const lastStroke = [
      [40, 200],
      [560, 205],
    ];
    await drawSignature();
    const completeButton = getButton('Complete');

    await runUntilIdle(() => {
      sendStroke(lastStroke);
      fireEvent.press(completeButton);
    });

    const expectedPath = toSvgPath([...SIGNATURE_STROKES, lastStroke]);
    expect(await shareReport(phone)).toContain(`d="${expectedPath}"`);
  });

  test('if the image capture fails', async () => {
    phone.services.captureView.mockRejectedValue(new Error('Failed to snapshot the view'));

    await signAndComplete();

    expect(await shareReport(phone)).toContain(`d="${toSvgPath(SIGNATURE_STROKES)}"`);
  });
});

describe('Complete stays disabled', () => {
  test('after one dot', async () => {
    await drawSignature([[[300, 120]]]);

    expect(getButton('Complete')).toBeDisabled();
    expect(screen.getByText('Sign in the box to complete.')).toBeOnTheScreen();
  });

  test('after the signature is cleared', async () => {
    await drawSignature();

    await pressButton('Clear signature');

    expect(getButton('Complete')).toBeDisabled();
  });

  test('with a name of spaces', async () => {
    await drawSignature();

    await enterText('Signer’s name', '   ');

    expect(getButton('Complete')).toBeDisabled();
    expect(getFieldErrors()).toEqual({ 'Signer’s name': 'Fill in this field.' });
  });
});

describe('a long stroke', () => {
  test('cannot scroll, because the pad is in no scroll view', () => {
    const ancestors = listAncestors(screen.getByLabelText('Signature pad'));

    expect(ancestors.map(({ type }) => type)).not.toContain('RCTScrollView');
  });

  test('cannot navigate, because the screen has no back swipe', () => {
    const ancestors = listAncestors(screen.getByLabelText('Signature pad'));

    expect(ancestors.find(({ type }) => type === 'RNSScreen')).toHaveProp('gestureEnabled', false);
  });

  test('keeps its shape when the pad is resized', async () => {
    const horizontalStroke = [
      [0, 60],
      [300, 60],
    ];
    const verticalStroke = [
      [200, 0],
      [200, 160],
    ];

    await drawSignature([horizontalStroke], 300);
    await drawSignature([verticalStroke], 400);

    // Both cross the middle of the 600 by 240 signature, from edge to edge.
    expect(getDrawnPath('Signature pad')).toBe('M0 120L0 120 600 120M300 0L300 0 300 240');
  });
});

test('the signature is cleared after going back to change an answer', async () => {
  await drawSignature();

  await pressButton('Back');
  await pressButton('Leave');
  await answerItem(1, 'N/A');
  await pressButton('Review & Sign');

  expect(getDrawnPath('Signature pad')).toBe('');
  expect(getButton('Complete')).toBeDisabled();
});

test('Back asks first, and Stay keeps the signature', async () => {
  await drawSignature();

  await pressButton('Back');
  await pressButton('Stay');

  expect(getDrawnPath('Signature pad')).toBe(toSvgPath(SIGNATURE_STROKES));
});

test('Back is ignored while the pad is being captured', async () => {
  phone.services.captureView.mockReturnValue(new Promise(() => {}));
  await signAndComplete();

  await pressButton('Back');

  expect(getTitle()).toBe('Review & Sign');
});
