import { MAX_RECORDS_PER_PAGE } from '@rondalog/domain/limits.js';
import { screen } from '@testing-library/react-native';

import { buildTemplate } from '../../builders.js';
import { replyWithHtml } from '../../fakes/httpAdapter.js';
import { addPhotos, getAnswerOwner } from '../../scenarios.js';
import { openDrawerScreen, pressButton, signIn } from '../support/actions.js';
import { advanceTimers } from '../support/idle.js';
import { launchRunner } from '../support/launch.js';
import {
  advanceClock,
  createPhone,
  createPhoneWithAnsweredDraft,
  createSignedInPhone,
  interceptRequests,
  launchApp,
} from '../support/phone.js';
import { getAlert, getTitle, listTexts } from '../support/queries.js';
import { getSyncStatus, openSyncScreen } from '../support/sync.js';

describe('the Sync screen', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithAnsweredDraft();
    await addPhotos(phone.context, getAnswerOwner(phone.draft), { count: 3 });
  });

  test('lists what is waiting while the phone is offline', async () => {
    phone.services.networkStatus.setConnected(false);
    await launchApp(phone);

    await openDrawerScreen('Sync');

    expect(getAlert(/^You are offline\./)).toBeOnTheScreen();
    expect(listTexts(/^\d /)).toEqual([
      '1 inspection',
      '2 answers',
      '3 photos',
      '1 site',
      '1 zone',
    ]);
  });

  test('shows the progress of the uploads', async () => {
    phone.services.uploader.delayMs = 10_000;
    await launchApp(phone);
    await openSyncScreen();

    await advanceTimers(16_000);

    const progressBar = screen.getByRole('progressbar', { name: 'Uploading, 2 files left' });
    expect(progressBar).toHaveAccessibilityValue({ now: 50 });
  });

  test('says why a sync failed, until Sync now succeeds', async () => {
    const httpAdapter = interceptRequests(phone, '/sync', replyWithHtml(200));
    await launchApp(phone);
    await openSyncScreen();
    await advanceClock(phone, 60_000);
    expect(getAlert(/If this Wi-Fi has a login page/)).toBeOnTheScreen();
    httpAdapter.mockRestore();

    await pressButton('Sync now');

    expect(listTexts(/synced/)).toEqual(['Everything is synced', 'Last synced today 09:01']);
  });

  test('returns to the runner from which it was opened', async () => {
    await launchRunner(phone);
    await openSyncScreen();

    await pressButton('Back');

    expect(getTitle()).toBe('Boiler Room');
  });
});

/** The app resets the upload backoff before it starts its first sync. */
function stallBackoffReset({ services }) {
  const { openDatabase } = services;
  services.openDatabase = async (fileName) => {
    const connection = await openDatabase(fileName);
    const queryAll = (sql, parameters) =>
      sql.startsWith('SELECT id FROM uploads WHERE errorCode')
        ? new Promise(() => {})
        : connection.queryAll(sql, parameters);
    return { ...connection, queryAll };
  };
}

describe('a new phone', () => {
  test('does not say Synced before its first sync has started', async () => {
    const phone = createPhone();
    stallBackoffReset(phone);
    await launchApp(phone);

    await signIn(phone);

    expect(getSyncStatus()).toBe('Syncing');
  });

  test('counts what has arrived, in place of zero counts and the empty message', async () => {
    const templates = Array.from({ length: MAX_RECORDS_PER_PAGE }, () => buildTemplate());
    const phone = createPhone({ templates });
    const { httpAdapter } = phone.server;
    interceptRequests(phone, '/sync', (config) =>
      config.params.since ? new Promise(() => {}) : httpAdapter(config),
    );
    await launchApp(phone);

    await signIn(phone);

    expect(screen.getByText('2,000 updates received')).toBeOnTheScreen();
    expect(listTexts(/No inspections yet|Open findings/)).toEqual([]);
  });

  test.each(['Home', 'Inspections', 'Findings', 'Sites'])(
    'says on %s that its first pull failed',
    async (screenName) => {
      const phone = createPhone();
      interceptRequests(phone, '/sync', replyWithHtml(503));
      await launchApp(phone);
      await signIn(phone);

      await openDrawerScreen(screenName);

      expect(listTexts(/ yet/)).toEqual(['Your team’s work is not on this phone yet.']);
    },
  );
});

test.each([
  ['2028-01-07T09:00:30.000+01:00', ['1 year ahead']],
  ['2027-01-07T08:54:00.000+01:00', ['6 minutes behind']],
  ['2027-01-07T09:04:00.000+01:00', []],
])('a phone whose clock shows %s at 09:00 gets the warnings %j', async (time, expectedOffsets) => {
  const phone = await createSignedInPhone();
  phone.services.clock.setTime(time);

  await launchApp(phone);

  expect(listTexts(/clock was/)).toEqual(expectedOffsets.map(expect.stringContaining));
});
