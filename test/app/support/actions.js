// What a user does on the screens. Each action resolves when the app is idle again.
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { SIGNATURE_STROKES } from '../../builders.js';
import { runUntilIdle } from './idle.js';
import { getItemCard, getTextInput, getTopLayer, listAncestors, queryModal } from './queries.js';

export function pressControl(role, name, container = getTopLayer()) {
  const control = container.getByRole(role, { name, disabled: false });
  return runUntilIdle(() => {
    fireEvent.press(control);
  });
}

export function pressButton(name, container) {
  return pressControl('button', name, container);
}

/** Presses a button `pressCount` times before the app can render. */
export function pressButtonRepeatedly(name, pressCount = 2, container = getTopLayer()) {
  const button = container.getByRole('button', { name, disabled: false });
  return runUntilIdle(() => {
    for (let index = 0; index < pressCount; index += 1) {
      fireEvent.press(button);
    }
  });
}

export function chooseOption(name, container) {
  return pressControl('radio', name, container);
}

/** Opens the picker whose label is `fieldLabel`. */
export function openPicker(fieldLabel) {
  return pressButton(new RegExp(`^${fieldLabel}(:|$)`));
}

export async function pickOption(fieldLabel, optionName) {
  await openPicker(fieldLabel);
  await chooseOption(optionName);
}

/** Confirms `date` in the fake date picker; by default, the date that the picker opens with. */
export async function pickDate(fieldLabel, date) {
  await openPicker(fieldLabel);
  const { initialDate, onClose, onSelect } = screen.UNSAFE_getByType('DatePicker').props;
  await runUntilIdle(() => {
    onClose();
    onSelect(date ?? initialDate);
  });
}

/**
 * While a phone's keyboard is open, a scroll view uses the next tap only to close it, even a tap in
 * a Modal that it contains, unless it has `keyboardShouldPersistTaps`.
 */
function assertTapsPersist(input) {
  for (const scrollView of listAncestors(input).filter(({ type }) => type === 'RCTScrollView')) {
    expect(scrollView).toHaveProp('keyboardShouldPersistTaps', 'handled');
  }
}

/** Replaces the text of a field, which keeps the focus. */
export function enterText(label, text, container) {
  const input = getTextInput(label, container);
  assertTapsPersist(input);
  return runUntilIdle(() => {
    fireEvent(input, 'focus');
    fireEvent.changeText(input, text);
  });
}

/** Appends `text` one character at a time, faster than the app can save each. */
export function typeText(label, text, container) {
  const input = getTextInput(label, container);
  let value = input.props.value;
  return runUntilIdle(() => {
    for (const character of text) {
      value += character;
      fireEvent.changeText(input, value);
    }
  });
}

export function leaveField(label, container) {
  const input = getTextInput(label, container);
  return runUntilIdle(() => fireEvent(input, 'blur'));
}

/** Presses Android's Back button, or swipes back on iOS. */
export function goBackWithSystemControl() {
  const modal = queryModal();
  const [heading] = screen.getAllByRole('heading');
  return runUntilIdle(() => {
    if (modal) {
      fireEvent(modal, 'requestClose');
    } else if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      fireEvent(heading, 'dismissed', { nativeEvent: { dismissCount: 1 } });
    }
  });
}

export async function openDrawerScreen(name) {
  await pressButton('Menu');
  await pressControl('menuitem', name);
}

export async function requestCode(email) {
  await enterText('Email', email);
  await pressButton('Send code');
}

export async function submitCode(code) {
  await enterText('6-digit code', code);
  await pressButton('Sign in');
}

export async function signIn({ server, user }) {
  await requestCode(user.email);
  await submitCode(server.getSignInCode(user.email));
}

export async function signOut() {
  await openDrawerScreen('Sign out');
  await pressButton('Sign out');
}

export function answerItem(itemNumber, answerLabel) {
  return chooseOption(answerLabel, getItemCard(itemNumber));
}

export async function enterComment(itemNumber, text) {
  await pressButton('Comment', getItemCard(itemNumber));
  await enterText('Comment', text, getItemCard(itemNumber));
}

/** Presses Camera in `container`. `image` is passed to the fake picker's `queueImage`. */
export async function takePhoto({ services }, container, image) {
  await services.photoPicker.queueImage(image);
  await pressButton('Camera', container);
}

/** Opens the thumbnail `label` in the viewer, and removes the photo there. */
export async function removePhoto(label) {
  await pressButton(label);
  await pressButton('Remove photo');
  await pressButton('Remove');
}

function resizeSignaturePad(width) {
  const pad = screen.getByLabelText(/^(Signature pad|Recuadro de firma)$/);
  return runUntilIdle(() => fireEvent(pad, 'layout', { nativeEvent: { layout: { width } } }));
}

/** Sends the touch events of one `stroke` of [x, y] points. Call it inside runUntilIdle. */
export function sendStroke(stroke, gestureId = 'signaturePad') {
  const [firstTouch, secondTouch = firstTouch, ...otherTouches] = stroke.map(([x, y]) => ({
    x,
    y,
  }));
  const gesture = createGestureController(gestureId);
  gesture.begin(firstTouch);
  gesture.activate(secondTouch);
  otherTouches.forEach((touch) => gesture.update(touch));
  gesture.end();
}

/** Draws `strokes` on a pad that is `padWidth` points wide. */
export async function drawSignature(strokes = SIGNATURE_STROKES, padWidth = 600, gestureId) {
  await resizeSignaturePad(padWidth);
  await runUntilIdle(() => strokes.forEach((stroke) => sendStroke(stroke, gestureId)));
}

export async function signAndComplete() {
  await drawSignature();
  await pressButton('Complete');
}
