import { toSvgPath } from '@rondalog/domain/strokes.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildRepresentativeSignature, SIGNATURE_STROKES } from '../../builders.js';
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
import { createPhoneWithAnsweredDraft, killAndRelaunchApp } from '../support/phone.js';
import {
  getButton,
  getDrawnPath,
  getFieldErrors,
  getTextInput,
  listAncestors,
} from '../support/queries.js';

const ADD_LABEL = 'Add the area representative’s signature';
const GESTURE_ID = 'representativePad';
const { strokes: STROKES } = buildRepresentativeSignature();

let phone;

beforeEach(async () => {
  phone = await createPhoneWithAnsweredDraft();
  await launchReview(phone);
});

async function drawAsRepresentative(strokes = STROKES) {
  await pressButton(ADD_LABEL);
  await enterText('Representative’s name', 'Luis Vega');
  await enterText('Job title or role', 'Shift lead');
  await pressButton('Next');
  await drawSignature(strokes, 600, GESTURE_ID);
}

async function signAsRepresentative() {
  await drawAsRepresentative();
  await pressButton('Save signature');
}

test('the PDF has every stroke if Save is tapped as the finger lifts', async () => {
  const [lastStroke] = SIGNATURE_STROKES;
  await drawAsRepresentative();
  const saveButton = getButton('Save signature');

  await runUntilIdle(() => {
    sendStroke(lastStroke, GESTURE_ID);
    fireEvent.press(saveButton);
  });
  await signAndComplete();

  expect(await shareReport(phone)).toContain(`d="${toSvgPath([...STROKES, lastStroke])}"`);
});

test('the signed inspection shows the statement that the representative read', async () => {
  await drawAsRepresentative();
  const statement = screen.getByText(/^I was shown the results/).props.children;
  await pressButton('Save signature');
  await signAndComplete();

  await pressButton('Back');
  await pressButton(/^Signed /);

  expect(screen.getByText(statement)).toBeOnTheScreen();
  expect(getDrawnPath('Signed by Luis Vega')).toBe(toSvgPath(STROKES));
});

test('the inspector’s signature stays while the representative signs', async () => {
  await drawSignature();

  await signAsRepresentative();

  expect(getButton('Complete')).toBeEnabled();
});

test('one dot cannot be saved', async () => {
  await drawAsRepresentative([[[300, 120]]]);

  expect(getButton('Save signature')).toBeDisabled();
});

test('a stroke can neither scroll nor navigate', async () => {
  await drawAsRepresentative();

  const ancestors = listAncestors(screen.getByLabelText('Signature pad'));

  expect(ancestors.map(({ type }) => type)).not.toContain('RCTScrollView');
  expect(ancestors.find(({ type }) => type === 'RNSScreen')).toHaveProp('gestureEnabled', false);
});

test('Back asks before it discards the strokes', async () => {
  await drawAsRepresentative();

  await pressButton('Back');
  await pressButton('Stay');

  expect(getDrawnPath('Signature pad')).toBe(toSvgPath(STROKES));
});

test('a name of spaces is refused under its field', async () => {
  await pressButton(ADD_LABEL);
  await enterText('Representative’s name', '   ');
  await enterText('Job title or role', 'Shift lead');

  await pressButton('Next');

  expect(getFieldErrors()).toEqual({ 'Representative’s name': 'Fill in this field.' });
});

test('a name without a signature disables Complete, with the reason', async () => {
  await drawSignature();
  await pressButton(ADD_LABEL);
  await enterText('Representative’s name', 'Luis');

  await pressButton('Back');

  expect(getButton('Complete')).toBeDisabled();
  expect(screen.getByText(/^Get the representative’s signature/)).toBeOnTheScreen();
});

test('a typed role survives a killed process', async () => {
  await pressButton(ADD_LABEL);
  await enterText('Job title or role', 'Shift le');

  await killAndRelaunchApp(phone);
  await pressButton('Continue');
  await pressButton('Review & Sign');
  await pressButton('Get signature');

  expect(getTextInput('Job title or role')).toHaveDisplayValue('Shift le');
});

test('a changed answer clears the signature, and says so', async () => {
  await signAsRepresentative();

  await pressButton('Back');
  await answerItem(1, 'N/A');
  await pressButton('Review & Sign');

  expect(screen.queryByLabelText('Signed by Luis Vega')).toBeNull();
  expect(screen.getByText(/^The inspection changed after they signed/)).toBeOnTheScreen();
});

test('Remove offers to add a representative again', async () => {
  await signAsRepresentative();

  await pressButton('Remove representative');
  await pressButton('Remove');

  expect(getButton(ADD_LABEL)).toBeOnTheScreen();
});
