import { screen } from '@testing-library/react-native';

import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { markUnansweredNotApplicable } from '../../../mobile/operations/answers.js';
import { buildItems } from '../../builders.js';
import { replyWith } from '../../fakes/httpAdapter.js';
import {
  addFinding,
  addPhotos,
  advanceFinding,
  answerItems,
  applyTransitions,
  getAnswerOwner,
  signDraft,
} from '../../scenarios.js';
import { pressButton } from '../support/actions.js';
import { launchCompletedInspection, launchRunner } from '../support/launch.js';
import {
  createPhoneWithAnsweredDraft,
  createPhoneWithDraft,
  interceptRequests,
  setConnected,
} from '../support/phone.js';
import { getAlert, getTitle, listTexts, listThumbnailUris } from '../support/queries.js';
import {
  addColleaguePhone,
  addSecondPhone,
  pullToRefresh,
  syncPhones,
  updateUser,
} from '../support/sync.js';

const MOVED_DATE_LABEL = 'Committed date: changed from 7 Jan 2027 to 15 Jan 2027';

let phone;

function setTime({ services }, time) {
  services.clock.setTime(`2027-01-07T${time}:00.000+01:00`);
}

async function launchDraftHistory() {
  await launchRunner(phone);
  await pressButton('Details and remarks');
  await pressButton('History');
}

describe('an inspection’s history', () => {
  beforeEach(async () => {
    phone = await createPhoneWithAnsweredDraft();
    setTime(phone, '09:20');
  });

  test('shows who changed an answer and when, with its item and both values', async () => {
    await answerItems(phone.context, phone.draft, ['noncompliant']);

    await launchDraftHistory();

    expect(listTexts(/\w/).slice(2, 9)).toEqual([
      'Thu 7 Jan 2027',
      'Answer changed',
      'Ana Ruiz · 09:20',
      'Item 1 · Item 1',
      'Answer',
      'Compliant',
      'Non-compliant',
    ]);
  });

  test('shows the photos that were added', async () => {
    await addPhotos(phone.context, getAnswerOwner(phone.draft), { count: 2 });

    await launchDraftHistory();

    expect(screen.getByText('2 photos added')).toBeOnTheScreen();
    expect(listThumbnailUris()).toHaveLength(2);
  });

  test('shows the unsent changes offline, and says that others may be missing', async () => {
    phone.services.networkStatus.setConnected(false);

    await launchDraftHistory();

    expect(getAlert(/^You are offline\. Changes made on other phones may be/)).toBeOnTheScreen();
    expect(listTexts('Saved on phone')).toHaveLength(3);
  });

  test('marks an answer that lost a conflict', async () => {
    await syncPhones(phone);
    const secondPhone = await addSecondPhone(phone);
    setTime(secondPhone, '10:00');
    await answerItems(phone.context, phone.draft, ['na']);
    await answerItems(secondPhone.context, phone.draft, ['noncompliant']);
    await syncPhones(secondPhone, phone);

    await launchDraftHistory();

    expect(
      screen.getByLabelText('Answer (not kept): changed from Compliant to N/A'),
    ).toBeOnTheScreen();
  });

  test('opens the version that a second phone signed', async () => {
    await syncPhones(phone);
    const secondPhone = await addSecondPhone(phone);
    await signDraft(phone.context, phone.draft);
    await signDraft(secondPhone.context, phone.draft, { signerName: 'Luis Mora' });
    await syncPhones(phone, secondPhone);
    await launchCompletedInspection(phone);
    await pressButton('History');

    await pressButton('View this version');

    expect(getTitle()).toBe('Second signature');
    expect(screen.getByText('Signed by Luis Mora')).toBeOnTheScreen();
  });
});

test('a history of 1,000 answers renders only its first rows', async () => {
  phone = await createPhoneWithDraft({ items: buildItems([1, 999]) });
  await markUnansweredNotApplicable(phone.context, { ...phone.draft, sectionName: 'Section B' });
  await answerItems(phone.context, phone.draft, ['na']);
  phone.services.networkStatus.setConnected(false);

  await launchDraftHistory();

  expect(listTexts('Answered')).toHaveLength(10);
});

describe('a finding’s history', () => {
  let supervisorPhone;
  let target;

  beforeEach(async () => {
    phone = await createPhoneWithAnsweredDraft();
    target = await addFinding(phone.context, phone.draft);
    await signDraft(phone.context, phone.draft);
    await advanceFinding(phone.context, target, ['start', 'markDone']);
    await syncPhones(phone);
    supervisorPhone = await addColleaguePhone(phone, { role: 'supervisor' });
    setTime(supervisorPhone, '10:05');
    await launchCompletedInspection(phone);
    await pressButton('History');
  });

  async function moveDueDate() {
    const fields = { dueDate: '2027-01-15' };
    await saveActionPlanFields(supervisorPhone.context, { ...target, fields });
    await syncPhones(supervisorPhone);
  }

  test('shows that a colleague moved the committed date', async () => {
    await moveDueDate();

    await pressButton('History of this finding');

    expect(screen.getByLabelText('Committed date moved, Marta Gil · 10:05')).toBeOnTheScreen();
    expect(screen.getByLabelText(MOVED_DATE_LABEL)).toBeOnTheScreen();
  });

  test('shows the reason for a reopen', async () => {
    await applyTransitions(supervisorPhone.context, target, ['reopen']);
    await syncPhones(supervisorPhone);

    await pressButton('History of this finding');

    expect(listTexts(/\w/).slice(3, 7)).toEqual([
      'Reopened',
      'Marta Gil · 10:05',
      'Reason',
      'Still blocked',
    ]);
  });

  test('says why a close was not accepted', async () => {
    await applyTransitions(supervisorPhone.context, target, ['close']);
    updateUser(supervisorPhone, { role: 'inspector' });
    await syncPhones(supervisorPhone);

    await pressButton('History of this finding');

    expect(screen.getByText(/^It was not closed, because only a supervisor/)).toBeOnTheScreen();
  });

  test('gains a colleague’s change when it is pulled down', async () => {
    await pressButton('History of this finding');
    await moveDueDate();
    setTime(phone, '10:10');

    await pullToRefresh();

    expect(screen.getByLabelText(MOVED_DATE_LABEL)).toBeOnTheScreen();
  });

  test('shows the last download offline, with its time', async () => {
    await moveDueDate();
    await pressButton('History of this finding');
    await pressButton('Back');
    await setConnected(phone, false);

    await pressButton('History of this finding');

    expect(getAlert(/^You are offline\..* last checked today 09:00\.$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(MOVED_DATE_LABEL)).toBeOnTheScreen();
  });

  test('is completed by Retry after a server error', async () => {
    await moveDueDate();
    const interception = interceptRequests(phone, '/audit-events', replyWith(503));
    await pressButton('History of this finding');
    expect(getAlert(/^The server is not available/)).toBeOnTheScreen();
    interception.mockRestore();

    await pressButton('Retry');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByLabelText(MOVED_DATE_LABEL)).toBeOnTheScreen();
  });
});
