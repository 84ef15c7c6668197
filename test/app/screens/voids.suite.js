import { screen } from '@testing-library/react-native';

import { voidInspection } from '../../../mobile/operations/voids.js';
import { answerItems, signDraft, startDraft } from '../../scenarios.js';
import { enterText, pressButton } from '../support/actions.js';
import { launchCompletedInspection, launchReport } from '../support/launch.js';
import { createSignedInPhone } from '../support/phone.js';
import { getButton, listTexts, queryButton } from '../support/queries.js';
import { addSecondPhone, syncPhones } from '../support/sync.js';

let phone;
let draft;

beforeEach(async () => {
  phone = await createSignedInPhone({ role: 'supervisor' });
  draft = await startDraft(phone.context);
  await answerItems(phone.context, draft);
  await signDraft(phone.context, draft);
});

async function submitVoid() {
  await pressButton('Void inspection');
  await enterText('Reason', 'Wrong zone');
  await pressButton('Void');
}

test('the button follows the results', async () => {
  await launchCompletedInspection(phone);

  expect(listTexts(/^(Item 2|Void inspection)$/)).toEqual(['Item 2', 'Void inspection']);
});

test('the confirmation says that findings stay', async () => {
  await launchCompletedInspection(phone);

  await pressButton('Void inspection');

  expect(screen.getByText(/cannot be undone.*Its findings stay/)).toBeOnTheScreen();
});

test('a voided inspection shows its reason and cannot be voided again', async () => {
  await launchCompletedInspection(phone);

  await submitVoid();

  expect(screen.getByText('Wrong zone')).toBeOnTheScreen();
  expect(queryButton('Void inspection')).not.toBeOnTheScreen();
});

test('an inspection that is not downloaded can be voided offline', async () => {
  await syncPhones(phone);
  const secondPhone = await addSecondPhone(phone);
  secondPhone.services.networkStatus.setConnected(false);
  await launchCompletedInspection(secondPhone);

  await submitVoid();

  expect(screen.getByText('Wrong zone')).toBeOnTheScreen();
});

test('a mark replaces the score, also in the list', async () => {
  await launchCompletedInspection(phone);

  await submitVoid();
  expect(screen.queryByText('100%')).not.toBeOnTheScreen();

  await pressButton('Back');
  expect(getButton(/^Signed /)).toHaveTextContent(/^[^%]*Void[^%]*$/);
});

test('an open report is shared only with its mark once the phone has the void', async () => {
  const shareFile = jest.spyOn(phone.services.sharing, 'shareFile');
  await launchReport(phone);
  await voidInspection(phone.context, { ...draft, reason: 'Wrong zone' });

  await pressButton('Share');
  await pressButton('Share');

  expect(shareFile.mock.calls).toEqual([[expect.stringContaining('/VOID-'), expect.anything()]]);
});
