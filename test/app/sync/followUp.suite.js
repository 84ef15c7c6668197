import { MAX_FOLLOW_UP_PHOTOS } from '@rondalog/domain/report/followUp/limits.js';
import { screen } from '@testing-library/react-native';

import { suspendNextCall } from '../../fakes/suspension.js';
import { storePhoto } from '../../report/followUps.js';
import { getBodyText, listEmbeddedJpegs } from '../../report/html.js';
import { addFinding, advanceFinding, signDraft } from '../../scenarios.js';
import { pressButton } from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchCompletedInspection } from '../support/launch.js';
import {
  createPhoneWithAnsweredDraft,
  createPhoneWithCompletedInspection,
  launchApp,
  setConnected,
} from '../support/phone.js';
import { getButton, listTexts, queryButton } from '../support/queries.js';
import { addColleaguePhone, syncPhones } from '../support/sync.js';

let phone;
let target;

async function signInspectionWithFindings() {
  phone = await createPhoneWithAnsweredDraft();
  await addFinding(phone.context, phone.draft, { description: 'Worn markings', severity: 'low' });
  target = await addFinding(phone.context, phone.draft, { photoCount: 1 });
  await signDraft(phone.context, phone.draft);
}

test('an inspection without findings offers no follow-up', async () => {
  await launchCompletedInspection(await createPhoneWithCompletedInspection());

  expect(getButton('History')).toBeOnTheScreen();
  expect(queryButton('Follow-up PDF')).not.toBeOnTheScreen();
});

describe('on the inspector’s offline phone, the follow-up', () => {
  beforeEach(async () => {
    await signInspectionWithFindings();
    phone.services.networkStatus.setConnected(false);
    await launchCompletedInspection(phone);
  });

  test('has the findings’ current state, most severe first', async () => {
    await advanceFinding(phone.context, target, ['start']);
    phone.services.clock.setTime('2027-01-10T08:00:00.000+01:00');

    await pressButton('Follow-up PDF');

    expect(getBodyText(await shareReport(phone))).toMatch(
      /Finding 1 · Medium 3 days overdue In progress Pallets .* Finding 2 · Low Open Worn/,
    );
  });

  test('stops when its screen is closed', async () => {
    const resize = suspendNextCall(phone.services.imageResizer, 'resizeToBase64');
    await pressButton('Follow-up PDF');

    await pressButton('Back');
    await runUntilIdle(await resize);

    expect(phone.services.printer.printJobs).toEqual([]);
  });

  test('cannot be shared after a failed Regenerate', async () => {
    await pressButton('Follow-up PDF');
    phone.services.disk.isFull = true;

    await pressButton('Regenerate');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(getButton('Share')).toBeDisabled();
  });

  test('is refused past the photo limit, with what to do', async () => {
    for (let index = 0; index < MAX_FOLLOW_UP_PHOTOS; index += 1) {
      await storePhoto(phone.context, { ownerType: 'closure', ownerId: target.findingId });
    }

    await pressButton('Follow-up PDF');

    expect(screen.getByText(/up to 300 photos.* have 301\. In Findings, filter/)).toBeOnTheScreen();
    expect(queryButton('Retry')).not.toBeOnTheScreen();
  });
});

describe('on an offline phone that lacks a photo, the follow-up', () => {
  let supervisorPhone;

  beforeEach(async () => {
    await signInspectionWithFindings();
    await syncPhones(phone);
    supervisorPhone = await addColleaguePhone(phone, { role: 'supervisor' });
    await launchApp(supervisorPhone);
    await setConnected(supervisorPhone, false);
    await pressButton(/^Signed /);
    await pressButton('Follow-up PDF');
  });

  test('names the photo’s finding and is not printed', () => {
    expect(listTexts(/\w/)).toEqual(
      expect.arrayContaining([
        'A photo is not on this phone. You are offline. Connect to a network to continue.',
        'Pallets block the east exit',
        '1 photo is missing',
      ]),
    );
    expect(supervisorPhone.services.printer.printJobs).toEqual([]);
  });

  test('downloads the photo at Retry once the network is back', async () => {
    await setConnected(supervisorPhone, true);

    await pressButton('Retry');

    expect(listEmbeddedJpegs(await shareReport(supervisorPhone))).toHaveLength(1);
  });
});
