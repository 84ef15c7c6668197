import { screen } from '@testing-library/react-native';

import { buildItems } from '../../builders.js';
import { startDraft } from '../../scenarios.js';
import { enterText, openDrawerScreen, pressButton } from '../support/actions.js';
import {
  createPhoneWithCompletedInspection,
  launchApp,
  setAppState,
  setReadErrors,
} from '../support/phone.js';
import { getTextInput } from '../support/queries.js';

const LOAD_FAILED_MESSAGE = 'This screen could not be loaded.';

beforeEach(async () => {
  const phone = await createPhoneWithCompletedInspection();
  const items = buildItems([1], { required: false });
  await startDraft(phone.context, { items, location: phone.draft });
  await launchApp(phone);
});

/** A return to the foreground reloads the open screen. */
async function failReload() {
  await setAppState('background');
  setReadErrors(true);
  await setAppState('active');
  setReadErrors(false);
}

test.each([
  ['Home', ['Continue', 'Back'], 'Drafts'],
  ['Sites', ['Sites'], 'Plant North'],
  ['Findings', ['Findings'], /^No findings yet\./],
  ['Inspections', ['All inspections'], 'Continue'],
  ['New inspection', ['New inspection'], 'Walkthrough'],
  ['The runner', ['Continue'], 'Item 1'],
  ['Details and remarks', ['Continue', 'Details and remarks'], 'Done'],
  ['The Finding Editor', ['Continue', 'Finding'], 'Save finding'],
  ['Review & Sign', ['Continue', 'Review & Sign'], 'Complete'],
  ['A completed inspection', [/^Signed /], 'Signed by Ana Ruiz'],
])('%s reports a failed read, and loads with Retry', async (_name, buttonNames, expectedText) => {
  for (const [index, buttonName] of buttonNames.entries()) {
    setReadErrors(index === buttonNames.length - 1);
    await pressButton(buttonName);
  }
  expect(screen.getByText(LOAD_FAILED_MESSAGE)).toBeOnTheScreen();
  setReadErrors(false);

  await pressButton('Retry');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(LOAD_FAILED_MESSAGE)).not.toBeOnTheScreen();
});

test('Account reports a failed reload, and loads with Retry', async () => {
  await openDrawerScreen('Account');
  await failReload();
  expect(screen.getByText(LOAD_FAILED_MESSAGE)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('a failed reload leaves the text in the Finding Editor', async () => {
  await pressButton('Continue');
  await pressButton('Finding');
  await enterText('Description', 'Guard miss');

  await failReload();

  expect(getTextInput('Description')).toHaveDisplayValue('Guard miss');
});
