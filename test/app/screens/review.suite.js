import { toSvgPath } from '@rondalog/domain/strokes.js';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildItem, buildItems, SIGNATURE_STROKES } from '../../builders.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import { getBodyText } from '../../report/html.js';
import { addFinding, answerItems } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  answerItem,
  drawSignature,
  enterComment,
  enterText,
  pressButton,
  signAndComplete,
  takePhoto,
} from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchFindingEditor, launchReview, launchRunner } from '../support/launch.js';
import {
  createPhoneWithAnsweredDraft,
  createPhoneWithDraft,
  killApp,
  setAppState,
} from '../support/phone.js';
import {
  getButton,
  getDrawnPath,
  getItemCard,
  getTextInput,
  getTitle,
  listTexts,
  listThumbnailUris,
  queryButton,
} from '../support/queries.js';

test('summarizes the answers and findings', async () => {
  const phone = await createPhoneWithDraft({ items: buildItems([4]) });
  await answerItems(phone.context, phone.draft, ['compliant', 'compliant', 'noncompliant']);
  await addFinding(phone.context, phone.draft, { description: 'Guard missing' });

  await launchReview(phone);

  for (const label of ['Compliant: 2', 'Non-compliant: 1', 'N/A: 0', 'Missing: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('Guard missing')).toBeOnTheScreen();
});

describe('a non-compliant item', () => {
  const warningPattern = /Non-compliant with no finding/;
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft();
    await answerItems(phone.context, phone.draft, ['compliant', 'noncompliant']);
  });

  test('without a finding has a warning that opens it', async () => {
    await launchReview(phone);

    await pressButton(warningPattern);

    expect(listTexts(/^Item \d$/)).toEqual(['Item 2']);
  });

  test('without a finding does not block completion', async () => {
    await launchReview(phone);

    await drawSignature();

    expect(getButton('Complete')).toBeEnabled();
  });

  test('with a finding has no warning', async () => {
    await addFinding(phone.context, phone.draft, { itemIndex: 1 });

    await launchReview(phone);

    expect(queryButton(warningPattern)).toBeNull();
  });
});

describe('a blocker', () => {
  test('opens its item in an earlier section, from which Review & Sign is one tap', async () => {
    const phone = await createPhoneWithDraft({ items: buildItems([2, 1]) });
    await answerItems(phone.context, phone.draft, ['compliant', null, 'compliant']);
    await launchRunner(phone);
    await pressButton('Next section');
    await pressButton('Review & Sign');

    await pressButton('Required item not answered');
    expect(listTexts(/^Item \d$/)).toEqual(['Item 2']);

    await answerItem(2, 'Compliant');
    await pressButton('Review & Sign');
    await drawSignature();
    expect(getButton('Complete')).toBeEnabled();
  });

  test('opens a section whose earlier items are one tap away', async () => {
    const phone = await createPhoneWithDraft();
    await answerItems(phone.context, phone.draft, ['compliant']);
    await launchReview(phone);
    await pressButton('Required item not answered');

    await pressButton('Show 1 earlier item');

    expect(listTexts(/^Item \d$/)).toEqual(['Item 1', 'Item 2']);
  });

  test('asks for the photo of a Non-compliant item that requires one', async () => {
    const phone = await createPhoneWithDraft({ items: [buildItem({ photoRequired: true })] });
    await answerItems(phone.context, phone.draft, ['noncompliant']);
    await launchReview(phone);
    await drawSignature();
    expect(getButton('Complete')).toBeDisabled();

    await pressButton('Non-compliant item needs a photo');
    await takePhoto(phone);
    await pressButton('Review & Sign');
    await drawSignature();

    expect(getButton('Complete')).toBeEnabled();
  });

  test('opens a finding that was never saved', async () => {
    await launchFindingEditor(await createPhoneWithAnsweredDraft());
    await enterText('Description', 'Guard miss');
    await pressButton('Back');
    await pressButton('Review & Sign');

    await pressButton(/^Finding not saved/);

    expect(getTextInput('Description')).toHaveDisplayValue('Guard miss');
  });

  test('opens a text that is too long, and goes when it is shortened', async () => {
    await launchRunner(await createPhoneWithAnsweredDraft());
    await pressButton('Details and remarks');
    await enterText('Equipment ID', 'x'.repeat(81));
    await pressButton('Done');
    await pressButton('Review & Sign');

    await pressButton('Text is too long');
    await enterText('Equipment ID', 'BLR-02');
    await pressButton('Done');

    expect(queryButton('Text is too long')).not.toBeOnTheScreen();
    expect(screen.getByText('BLR-02')).toBeOnTheScreen();
  });

  test('is not raised by an optional item with no answer', async () => {
    await launchReview(await createPhoneWithDraft({ items: [buildItem({ required: false })] }));

    await drawSignature();

    expect(getButton('Complete')).toBeEnabled();
  });
});

describe('with every item answered', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithAnsweredDraft();
  });

  test('a comment whose field still has the focus is signed', async () => {
    await launchRunner(phone);
    await enterComment(1, 'Hinge is loose');

    await pressButton('Review & Sign');
    await signAndComplete();

    expect(getBodyText(await shareReport(phone))).toContain('Hinge is loose');
  });

  test('Complete waits for a photo that is still being added', async () => {
    await launchRunner(phone);
    const compression = suspendNextCall(phone.services.imageResizer, 'resizeToFile');
    await takePhoto(phone, getItemCard(1));
    await pressButton('Review & Sign');

    await drawSignature();
    expect(getButton('Complete')).toBeDisabled();

    await runUntilIdle(await compression);
    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('the signature survives an interruption by another app', async () => {
    await launchReview(phone);
    await drawSignature();

    await setAppState('background');
    await setAppState('active');

    expect(getDrawnPath('Signature pad')).toBe(toSvgPath(SIGNATURE_STROKES));
  });

  test('the signature is cleared when a finding is edited from the summary', async () => {
    await addFinding(phone.context, phone.draft);
    await launchReview(phone);
    await drawSignature();

    await pressButton('Edit finding');
    await enterText('Description', 'Guard bent');
    await pressButton('Save finding');

    expect(screen.getByText('Guard bent')).toBeOnTheScreen();
    expect(getDrawnPath('Signature pad')).toBe('');
  });

  test('the signer’s name starts as the inspector’s, and an edit survives a restart', async () => {
    await launchReview(phone);
    expect(getTextInput('Signer’s name')).toHaveDisplayValue(phone.user.displayName);

    await enterText('Signer’s name', 'Ana Ruiz Vega');
    await killApp();
    await launchReview(phone);

    expect(getTextInput('Signer’s name')).toHaveDisplayValue('Ana Ruiz Vega');
  });

  test('Complete stores the signer’s name and the image of the pad', async () => {
    await launchReview(phone);
    await enterText('Signer’s name', ' Ana Ruiz Vega ');

    await signAndComplete();

    const [{ signerName, signaturePath }] = await listRows(phone.context, 'inspections');
    expect(signerName).toBe('Ana Ruiz Vega');
    expect(phone.services.disk.listDocuments()).toContain(signaturePath);
  });

  test('Back from the report goes to Home, where the inspection is no longer a draft', async () => {
    await launchReview(phone);
    await signAndComplete();

    await pressButton('Back');

    expect(getButton(/^Signed today 09:00/)).toBeOnTheScreen();
    expect(queryButton('Continue')).not.toBeOnTheScreen();
  });

  test('the report opens even if Back is pressed while completing', async () => {
    const capture = suspendNextCall(phone.services, 'captureView');
    await launchReview(phone);
    await signAndComplete();

    await pressButton('Back');
    await runUntilIdle(await capture);

    expect(getTitle()).toBe('Report');
  });
});

describe('on a short screen', () => {
  const defaultWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 568, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  beforeEach(async () => {
    await launchReview(await createPhoneWithAnsweredDraft());
    await pressButton('Sign');
    await drawSignature();
  });

  test('the pad opens with Sign, and completes as usual', async () => {
    await pressButton('Complete');

    expect(getTitle()).toBe('Report');
  });

  test('Hide keeps the signature', async () => {
    await pressButton('Hide');
    await pressButton('Sign');

    expect(getButton('Complete')).toBeEnabled();
  });
});
