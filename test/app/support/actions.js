// What a user does on the screens. Each action first waits for its control.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { SIGNATURE_STROKES } from '../../builders.js';

async function pressControl(role, name, container) {
  const control = await container.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name, container = screen) {
  return pressControl('button', name, container);
}

export function chooseOption(name, container = screen) {
  return pressControl('radio', name, container);
}

export async function enterText(label, text, container = screen) {
  const input = await container.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens the picker whose label is `fieldLabel` and chooses the option named `optionName`. */
export async function pickOption(fieldLabel, optionName) {
  await pressButton(new RegExp(`^${fieldLabel}(:|$)`));
  await chooseOption(optionName);
}

export function findScreen(title) {
  return screen.findByRole('heading', { name: title });
}

export async function openDrawerScreen(name) {
  await pressButton('Menu');
  await pressControl('menuitem', name, screen);
}

export async function signIn({ server, user }) {
  await enterText('Email', user.email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', server.getSignInCode(user.email));
  await pressButton('Sign in');
  await findScreen('Home');
}

/** Returns the queries of the runner's card for the 1-based `itemNumber`. */
export async function findItemCard(itemNumber) {
  return within(await screen.findByLabelText(`Item ${itemNumber}`));
}

export async function answerItem(itemNumber, answerLabel) {
  const card = await findItemCard(itemNumber);
  await chooseOption(answerLabel, card);
  await waitFor(() => expect(card.getByRole('radio', { name: answerLabel })).toBeChecked());
}

/** Draws `strokes` on a pad that is `padWidth` points wide. */
export async function drawSignature(strokes = SIGNATURE_STROKES, padWidth = 600) {
  const pad = await screen.findByLabelText('Signature pad');
  await act(async () => fireEvent(pad, 'layout', { nativeEvent: { layout: { width: padWidth } } }));
  for (const [[x, y], ...points] of strokes) {
    const gesture = createGestureController('signaturePad');
    await act(async () => {
      gesture.begin({ x, y });
      gesture.activate({ x, y });
      points.forEach((point) => gesture.update({ x: point[0], y: point[1] }));
      gesture.end();
    });
  }
}
