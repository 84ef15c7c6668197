import { fireEvent, screen } from '@testing-library/react-native';

import { renameLocation } from '../../../mobile/operations/locations.js';
import { commitText } from '../../../mobile/operations/textFields.js';
import { failWithNetworkError } from '../../fakes/httpAdapter.js';
import { getBodyText, listEmbeddedJpegs } from '../../report/html.js';
import { addFinding, addPhotos, getAnswerOwner, getTextField, signDraft } from '../../scenarios.js';
import { openDrawerScreen, pressButton, signAndComplete, signIn } from '../support/actions.js';
import { listPhotoFileUris, shareReport } from '../support/files.js';
import { advanceTimers, runUntilIdle } from '../support/idle.js';
import { launchCompletedInspection, launchReport, launchRunner } from '../support/launch.js';
import {
  createPhoneServices,
  createPhoneWithAnsweredDraft,
  interceptRequests,
  launchApp,
  setConnected,
} from '../support/phone.js';
import {
  getAlert,
  getAnswer,
  getButton,
  listLabels,
  listTexts,
  listThumbnailUris,
  queryButton,
} from '../support/queries.js';
import { scrollToRow } from '../support/scroll.js';
import {
  addColleaguePhone,
  addSecondPhone,
  listPhotoStates,
  resumeApp,
  syncPhones,
  updateUser,
} from '../support/sync.js';

const FIRST_ITEM_ROW_INDEX = 10;

let firstPhone;

beforeEach(async () => {
  firstPhone = await createPhoneWithAnsweredDraft();
  await addPhotos(firstPhone.context, getAnswerOwner(firstPhone.draft));
  await addFinding(firstPhone.context, firstPhone.draft, { photoCount: 1 });
});

describe('the inspector’s second phone', () => {
  beforeEach(() => syncPhones(firstPhone));

  test('resumes the draft with its answers and photos', async () => {
    await launchRunner(await addSecondPhone(firstPhone));

    expect(getAnswer(1)).toBe('Compliant');
    expect(listPhotoStates()).toEqual(['Uploaded']);
  });

  test('signs the draft and shares a report with the first phone’s photos', async () => {
    const phone = await addSecondPhone(firstPhone);
    await launchRunner(phone);
    await pressButton('Review & Sign');

    await signAndComplete();

    expect(new Set(listEmbeddedJpegs(await shareReport(phone))).size).toBe(2);
  });

  test('opens a draft that arrived before its zone as soon as the zone is there', async () => {
    const phone = { ...firstPhone, services: createPhoneServices(firstPhone.server) };
    const sendToServer = phone.server.httpAdapter;
    async function sendFirstPageWithoutZones(config) {
      const page = JSON.parse((await sendToServer(config)).data);
      const serverChanges = { ...page.serverChanges, zones: [] };
      const nextCursor = '2020-01-01T00:00:00.000Z';
      return { status: 200, data: { ...page, serverChanges, nextCursor, hasMore: true } };
    }
    const httpAdapter = interceptRequests(phone, '/sync', (config) =>
      config.params.since ? failWithNetworkError() : sendFirstPageWithoutZones(config),
    );
    await launchApp(phone);
    await signIn(phone);
    await pressButton('Continue');
    expect(screen.getByText(/^This draft is still downloading\./)).toBeOnTheScreen();
    httpAdapter.mockRestore();

    await resumeApp();

    expect(getAnswer(1)).toBe('Compliant');
  });
});

describe('a colleague’s draft, for a supervisor', () => {
  beforeEach(async () => {
    await syncPhones(firstPhone);
    await launchApp(await addColleaguePhone(firstPhone, { role: 'supervisor' }));
    await openDrawerScreen('Inspections');
  });

  test('names its inspector, and can be neither continued nor deleted', () => {
    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
    expect(queryButton(/^(Continue|Delete draft)$/)).not.toBeOnTheScreen();
  });

  test('opens read-only, with its photos', async () => {
    await pressButton('View');

    expect(getAlert(/^This is Ana Ruiz’s draft\./)).toBeOnTheScreen();
    expect(listLabels('radio')).toEqual([]);
    expect(listThumbnailUris()).toHaveLength(2);
  });

  test('can be deleted once its inspector is deactivated', async () => {
    updateUser(firstPhone, { active: false });
    await resumeApp();

    await pressButton('Delete draft');
    await pressButton('Delete');
    await resumeApp();

    expect(queryButton('View')).not.toBeOnTheScreen();
    expect(getButton('Sync status: Synced')).toBeOnTheScreen();
  });
});

describe('a colleague’s completed inspection, for a supervisor', () => {
  let phone;

  beforeEach(async () => {
    await signDraft(firstPhone.context, firstPhone.draft);
    await syncPhones(firstPhone);
    phone = await addColleaguePhone(firstPhone, { role: 'supervisor' });
  });

  async function openAfterGoingOffline() {
    await launchApp(phone);
    await setConnected(phone, false);
    await pressButton(/^Signed /);
  }

  test('downloads its photos when it is opened', async () => {
    await launchApp(phone);
    expect(listPhotoFileUris(phone)).toEqual([]);

    await pressButton(/^Signed /);
    await scrollToRow(FIRST_ITEM_ROW_INDEX);

    expect(listThumbnailUris().sort()).toEqual(listPhotoFileUris(phone).sort());
    expect(listPhotoStates()).toEqual(['Uploaded', 'Uploaded']);
  });

  test('says offline that it is not downloaded, and opens when the network returns', async () => {
    phone.services.networkStatus.setConnected(false);
    await launchCompletedInspection(phone);
    expect(screen.getByText('This inspection is not on this phone yet.')).toBeOnTheScreen();

    await setConnected(phone, true);

    expect(screen.getByText('Pallets block the east exit')).toBeOnTheScreen();
  });

  test('shows placeholders offline, and the photos when the network returns', async () => {
    await openAfterGoingOffline();
    await scrollToRow(FIRST_ITEM_ROW_INDEX);
    expect(listPhotoStates()).toEqual(['Not on this phone yet', 'Not on this phone yet']);

    await setConnected(phone, true);

    expect(listThumbnailUris()).toHaveLength(2);
  });

  test('says in the viewer why a photo is missing', async () => {
    await openAfterGoingOffline();

    const [thumbnail] = screen.getAllByRole('button', { name: 'Photo 1 of 1' });
    await runUntilIdle(() => fireEvent.press(thumbnail));

    expect(screen.getByText(/^You are offline\./)).toBeOnTheScreen();
  });

  test('names the missing photos offline, and builds no PDF', async () => {
    await openAfterGoingOffline();

    await pressButton('Report');

    const expectedText = /^2 photos are not on this phone: finding F1, item 1\. You are offline\./;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(phone.services.printer.printJobs).toEqual([]);
  });

  test('shows the progress of the report’s downloads, and then shares it', async () => {
    await launchApp(phone);
    Object.assign(phone.server.switches, { slow: true, delayMs: 5000 });
    await pressButton(/^Signed /);

    await pressButton('Report');
    expect(listLabels('progressbar')).toEqual(['Downloading photo 1 of 2']);
    await advanceTimers(10_000);

    const html = await shareReport(phone);
    expect(new Set(listEmbeddedJpegs(html)).size).toBe(2);
    expect(getBodyText(html)).toContain('Ana Ruiz');
  });

  test.each([
    ['inspection', launchCompletedInspection],
    ['report', launchReport],
  ])('leaves the open %s when the supervisor is demoted', async (_name, launchScreen) => {
    await launchScreen(phone);
    updateUser(phone, { role: 'inspector' });

    await resumeApp();

    expect(screen.getByText('This inspection is no longer on this phone.')).toBeOnTheScreen();
    await pressButton('Go to Home');
    expect(listTexts(/^Signed /)).toEqual([]);
  });
});

test('a report says that the inspector’s phone has not uploaded its photos', async () => {
  await signDraft(firstPhone.context, firstPhone.draft);
  firstPhone.services.uploader.isFailing = true;
  await syncPhones(firstPhone);

  await launchReport(await addColleaguePhone(firstPhone, { role: 'supervisor' }));

  expect(screen.getByText(/item 1\. Photos arrive once the phone that took/)).toBeOnTheScreen();
  expect(getButton('Share')).toBeDisabled();
});

describe('a colleague’s report', () => {
  async function signDraftAndShareOnColleaguePhone(editAfterSigning) {
    await signDraft(firstPhone.context, firstPhone.draft);
    await editAfterSigning?.();
    await syncPhones(firstPhone);
    const phone = await addColleaguePhone(firstPhone, { role: 'supervisor' });
    await launchReport(phone);
    return shareReport(phone);
  }

  function renameSite(name) {
    const { context, draft } = firstPhone;
    return renameLocation(context, { entityType: 'sites', id: draft.siteId, name });
  }

  test('has the same text as on the inspector’s phone', async () => {
    const ending = `${'a'.repeat(478)}🔥`;
    const text = `gap < 5 mm & "loose"\n${ending}`;
    await commitText(firstPhone.context, { field: getTextField(firstPhone.draft), text });
    await renameSite('Almacén Nº 2 / Łódź');

    const html = await signDraftAndShareOnColleaguePhone();

    expect(html).toContain(`gap &lt; 5 mm &amp; &quot;loose&quot;\n${ending}`);
    expect(html).toContain('Almacén Nº 2 / Łódź');
  });

  test('keeps the signed site name after the site is renamed', async () => {
    const html = await signDraftAndShareOnColleaguePhone(() => renameSite('Plant South'));

    expect(html).toContain('Plant North');
    expect(html).not.toContain('Plant South');
  });
});
