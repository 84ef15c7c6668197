import { screen } from '@testing-library/react-native';

import { SYNC_RETRY_DELAY_MS } from '../../../mobile/hooks/sync.js';
import {
  addFinding,
  addPhotos,
  addSiteWithZone,
  advanceFinding,
  answerItems,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { openDrawerScreen, pressButton } from '../support/actions.js';
import { advanceTimers } from '../support/idle.js';
import { launchAndReviewProblems } from '../support/launch.js';
import {
  createPhoneWithAnsweredDraft,
  createPhoneWithDraft,
  createSignedInPhone,
  launchApp,
} from '../support/phone.js';
import { getAlert, getAnswer, listTexts } from '../support/queries.js';
import {
  getProblemCard,
  getSyncStatus,
  listComparedValues,
  listProblemLabels,
  syncPhones,
  updateUser,
} from '../support/sync.js';

describe('refused answers', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft();
    await answerItems(phone.context, phone.draft);
    await syncPhones(phone);
    await answerItems(phone.context, phone.draft, ['na', 'noncompliant']);
    phone.server.switches.refusing = true;
    await launchApp(phone);
  });

  test('show a message when it happens, and mark the header and the inspection', () => {
    expect(getAlert(/^Some of your changes were not accepted\./)).toBeOnTheScreen();
    expect(listTexts('Needs attention')).toHaveLength(2);
  });

  test('read as one entry, with the user’s and the kept values', async () => {
    await pressButton('Review');

    expect(listProblemLabels()).toEqual(['Not accepted: Boiler Room · Plant North']);
    expect(listComparedValues()).toEqual([
      'Yours: N/A',
      'Kept: Compliant',
      'Yours: Non-compliant',
      'Kept: Compliant',
    ]);
  });

  test('are sent again by Try again', async () => {
    await pressButton('Review');
    phone.server.switches.refusing = false;

    await pressButton('Try again');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  test('show the message again if Try again is refused too', async () => {
    await pressButton('Review');

    await pressButton('Try again');

    expect(getAlert(/^Some of your changes were not accepted\./)).toBeOnTheScreen();
  });

  test('stay if the user does not confirm Discard', async () => {
    await pressButton('Review');
    await pressButton('Discard');
    expect(screen.getByText(/^Your changes to “Boiler Room · Plant North” will/)).toBeOnTheScreen();

    await pressButton('Keep');

    await pressButton('Open');
    expect(getAnswer(1)).toBe('N/A');
  });

  test('are replaced by the team’s after Discard', async () => {
    await pressButton('Review');

    await pressButton('Discard');
    await pressButton('Discard');

    await openDrawerScreen('Home');
    await pressButton('Continue');
    expect([getAnswer(1), getAnswer(2)]).toEqual(['Compliant', 'Compliant']);
    expect(getSyncStatus()).toBe('Synced');
  });
});

test('Discard says what a refused signed inspection loses', async () => {
  const phone = await createPhoneWithAnsweredDraft();
  await syncPhones(phone);
  await signDraft(phone.context, phone.draft);
  phone.server.switches.refusing = true;
  await launchAndReviewProblems(phone);

  await pressButton('Discard');

  expect(screen.getByText(/lost: answers, photos, signature and report\.$/)).toBeOnTheScreen();
});

test('a demoted supervisor’s close reads as one refusal, and leaves the finding done', async () => {
  const phone = await createSignedInPhone({ role: 'supervisor' });
  const target = await addFinding(phone.context, await startDraft(phone.context));
  await advanceFinding(phone.context, target, ['start', 'markDone', 'close']);
  updateUser(phone, { role: 'inspector' });
  await launchApp(phone);
  await advanceTimers(SYNC_RETRY_DELAY_MS);

  await pressButton('Review');

  expect(listProblemLabels()).toEqual(['Not accepted: Pallets block the east exit']);
  expect(screen.getByText(/^Only a supervisor can close a finding\./)).toBeOnTheScreen();
  expect(listComparedValues()).toEqual(['Yours: Closed', 'Kept: Done']);
});

describe('one invalid record and one missing photo file among five inspections', () => {
  beforeEach(async () => {
    const phone = await createSignedInPhone();
    const { context } = phone;
    const drafts = [];
    for (const letter of 'ABCDE') {
      const location = await addSiteWithZone(context, { siteName: `Plant ${letter}` });
      drafts.push(await startDraft(context, { location }));
    }
    await addFinding(context, drafts[0]);
    await context.database.run("UPDATE findings SET description = 'Oil'");
    await addPhotos(context, getAnswerOwner(drafts[1]));
    const [photo] = await listRows(context, 'photos');
    await context.fileStorage.deleteFile(photo.localUri);
    await launchApp(phone);
  });

  test('leave the other three synced', () => {
    expect(listTexts('Synced')).toHaveLength(3);
  });

  test('are both named on Sync', async () => {
    await pressButton('Review');

    expect(listProblemLabels()).toEqual([
      'Not accepted: Oil',
      'Upload failed: Boiler Room · Plant B',
    ]);
    expect(screen.getByText(/^Not uploaded: 1 photo\. The file is no longer/)).toBeOnTheScreen();
  });

  test('let the user give up the missing file', async () => {
    await pressButton('Review');

    await pressButton('Discard', getProblemCard(/^Upload failed/));
    await pressButton('Discard');

    expect(listProblemLabels()).toEqual(['Not accepted: Oil']);
  });
});
