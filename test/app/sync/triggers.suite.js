import { screen } from '@testing-library/react-native';

import { EDIT_SYNC_DELAY_MS } from '../../../mobile/hooks/automaticSync.js';
import { SYNC_INTERVAL_MS, SYNC_RETRY_DELAY_MS } from '../../../mobile/hooks/sync.js';
import { RETRY_DELAYS_MS } from '../../../mobile/sync/uploads.js';
import { replyWithHtml } from '../../fakes/httpAdapter.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import { addFinding, addPhotos, getAnswerOwner, startDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { answerItem, openDrawerScreen, pressButton, signIn, signOut } from '../support/actions.js';
import { advanceTimers, runUntilIdle } from '../support/idle.js';
import { launchRunner } from '../support/launch.js';
import {
  advanceClock,
  createPhoneWithDraft,
  createSignedInPhone,
  interceptRequests,
  killAndRelaunchApp,
  launchApp,
  setConnected,
} from '../support/phone.js';
import { getButton, listTexts, queryButton } from '../support/queries.js';
import {
  addColleaguePhone,
  addSecondPhone,
  getSyncStatus,
  listPhotoStates,
  listProblemLabels,
  openSyncScreen,
  pullToRefresh,
  resumeApp,
  syncPhones,
} from '../support/sync.js';

async function listServerRows(phone, tableName) {
  return listRows((await addSecondPhone(phone)).context, tableName);
}

describe('sending', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft();
  });

  test('starts with the app', async () => {
    await launchApp(phone);

    expect(getSyncStatus()).toBe('Synced');
    expect(await listServerRows(phone, 'inspections')).toHaveLength(1);
  });

  test('needs no restart if the app starts offline and the network returns', async () => {
    phone.services.networkStatus.setConnected(false);
    await launchApp(phone);
    expect(getSyncStatus()).toBe('Saved on phone');

    await setConnected(phone, true);

    expect(getSyncStatus()).toBe('Synced');
    expect(await listServerRows(phone, 'inspections')).toHaveLength(1);
  });

  test('follows shortly after an answer', async () => {
    await launchRunner(phone);
    await answerItem(1, 'Compliant');
    expect(getSyncStatus()).toBe('Saved on phone');

    await advanceTimers(EDIT_SYNC_DELAY_MS);

    expect(getSyncStatus()).toBe('Synced');
    expect(await listServerRows(phone, 'answers')).toMatchObject([{ value: 'compliant' }]);
  });

  test('is repeated for an answer that changes while its earlier value is in flight', async () => {
    await launchRunner(phone);
    await answerItem(1, 'Compliant');
    const push = suspendNextCall(phone.server, 'httpAdapter');
    await advanceTimers(EDIT_SYNC_DELAY_MS);
    await answerItem(1, 'N/A');
    await advanceTimers(EDIT_SYNC_DELAY_MS);
    expect(getSyncStatus()).toBe('Syncing');

    await runUntilIdle(await push);

    expect(await listServerRows(phone, 'answers')).toMatchObject([{ value: 'na' }]);
  });

  test('is retried by itself after the server was unavailable', async () => {
    const httpAdapter = interceptRequests(phone, '/sync', replyWithHtml(503));
    await launchApp(phone);
    httpAdapter.mockRestore();
    expect(getSyncStatus()).toBe('Saved on phone');

    await advanceTimers(SYNC_RETRY_DELAY_MS);

    expect(getSyncStatus()).toBe('Synced');
  });

  test('waits for its author if their sign-in expires and a colleague signs in', async () => {
    const colleague = await addColleaguePhone(phone, { role: 'supervisor' });
    phone.server.expireAccessTokens();
    phone.server.expireRefreshTokens();
    await launchApp(phone);
    await signIn(colleague);
    expect(await listServerRows(colleague, 'inspections')).toEqual([]);

    await signOut();
    await signIn(phone);

    const expectedRows = [{ inspectorId: phone.user.id }];
    expect(await listServerRows(colleague, 'inspections')).toMatchObject(expectedRows);
  });
});

describe('another phone’s work', () => {
  async function addWorkOnSecondPhone(phone) {
    const secondPhone = await addSecondPhone(phone);
    await addFinding(secondPhone.context, await startDraft(secondPhone.context));
    await syncPhones(secondPhone);
  }

  test.each([
    ['on return to the foreground', resumeApp],
    ['periodically', () => advanceTimers(SYNC_INTERVAL_MS)],
  ])('arrives %s', async (_name, triggerSync) => {
    const phone = await createSignedInPhone();
    await launchApp(phone);
    await addWorkOnSecondPhone(phone);
    expect(queryButton('Continue')).not.toBeOnTheScreen();

    await triggerSync();

    expect(getButton('Continue')).toBeOnTheScreen();
  });

  test.each(['Home', 'Inspections', 'Findings', 'Sites'])(
    'arrives when %s is pulled down',
    async (screenName) => {
      const phone = await createSignedInPhone();
      await launchApp(phone);
      await openDrawerScreen(screenName);
      await addWorkOnSecondPhone(phone);

      await pullToRefresh();

      expect(screen.getByText(/Plant North/)).toBeOnTheScreen();
    },
  );
});

describe('an upload that does not get through', () => {
  let phone;
  let uploader;

  beforeEach(async () => {
    phone = await createPhoneWithDraft();
    await addPhotos(phone.context, getAnswerOwner(phone.draft));
    uploader = phone.services.uploader;
    uploader.isFailing = true;
    await launchRunner(phone);
  });

  async function exhaustRetries() {
    for (const delayMs of RETRY_DELAYS_MS) {
      await advanceClock(phone, delayMs);
    }
  }

  test('is retried after 30 s, 2 min and 10 min, and then marked failed', async () => {
    const attemptCounts = [];
    for (const delayMs of [30_000, 120_000, 600_000]) {
      await advanceClock(phone, delayMs - 5000);
      attemptCounts.push(uploader.attempts.length);
      await advanceClock(phone, 5000);
      attemptCounts.push(uploader.attempts.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
    expect(listPhotoStates()).toEqual(['Upload failed']);
    expect(getSyncStatus()).toBe('Needs attention');
  });

  test('keeps its inspection from showing as synced', async () => {
    expect(listPhotoStates()).toEqual(['Waiting to upload']);

    await pressButton('Back');

    expect(listTexts(/^(Saved on phone|Synced)$/)).toEqual(['Saved on phone', 'Saved on phone']);
  });

  test('uses up no retries while the phone is offline', async () => {
    await setConnected(phone, false);

    await exhaustRetries();

    expect(uploader.attempts).toHaveLength(1);
  });

  async function reconnectPhone() {
    await setConnected(phone, false);
    await setConnected(phone, true);
  }

  async function restartAndContinue() {
    await killAndRelaunchApp(phone);
    await pressButton('Continue');
  }

  async function retryOnSyncScreen() {
    await openSyncScreen();
    expect(listProblemLabels()).toEqual(['Upload failed: Boiler Room · Plant North']);
    expect(queryButton('Discard')).not.toBeOnTheScreen();
    await pressButton('Try again');
    await pressButton('Back');
  }

  test.each([
    ['Retry beside the photo', () => pressButton('Retry')],
    ['Try again on Sync', retryOnSyncScreen],
    ['a reconnection', reconnectPhone],
    ['an app start', restartAndContinue],
  ])('is sent again after %s', async (_name, triggerRetry) => {
    await exhaustRetries();
    uploader.isFailing = false;

    await triggerRetry();

    expect(listPhotoStates()).toEqual(['Uploaded']);
  });
});
