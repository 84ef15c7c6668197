import { toSvgPath } from '@rondalog/domain/strokes.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { tones } from '../../../mobile/styles/theme.js';
import { buildStarterTemplates } from '../../../server/src/templates/starterTemplates.js';
import { SIGNATURE_STROKES } from '../../builders.js';
import { getBodyText, listEmbeddedJpegs } from '../../report/html.js';
import { addSiteWithZone, startDraft } from '../../scenarios.js';
import { captureAuditEvents, listRows } from '../../storedState.js';
import {
  createPhoneWithFinding,
  getFindingStatus,
  launchActionPlan,
  launchNewActionPlan,
} from '../support/actionPlans.js';
import {
  answerItem,
  chooseOption,
  drawSignature,
  enterText,
  openDrawerScreen,
  pickOption,
  pressButton,
  pressControl,
  signAndComplete,
  signIn,
  takePhoto,
} from '../support/actions.js';
import { readFile, shareReport } from '../support/files.js';
import {
  createPhone,
  createSignedInPhone,
  killAndRelaunchApp,
  killApp,
  launchApp,
  setConnected,
} from '../support/phone.js';
import {
  getAlert,
  getButton,
  getFieldErrors,
  getItemCard,
  getTitle,
  listThumbnailUris,
} from '../support/queries.js';
import { addColleaguePhone, listPhotoStates } from '../support/sync.js';

const templates = buildStarterTemplates('en', '2027-01-01T00:00:00.000Z');

// The items of "General area safety".
const ITEM_NUMBERS_BY_SECTION = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9, 10],
];

async function startGeneralAreaInspection({ isConnected = true } = {}) {
  const phone = await createSignedInPhone({ templates });
  await addSiteWithZone(phone.context);
  phone.services.networkStatus.setConnected(isConnected);
  await launchApp(phone);
  await pressButton('New inspection');
  await chooseOption('Physical');
  await pickOption('Site', 'Plant North');
  await pickOption('Zone', 'Boiler Room');
  await pickOption('Template', 'General area safety');
  await pressButton('Start');
  return phone;
}

/** Answers Compliant to all items but `skippedItemNumber`, and opens Review & Sign. */
async function answerOtherItems(skippedItemNumber) {
  for (const itemNumbers of ITEM_NUMBERS_BY_SECTION) {
    for (const itemNumber of itemNumbers.filter((number) => number !== skippedItemNumber)) {
      await answerItem(itemNumber, 'Compliant');
    }
    await pressButton(/^(Next section|Review & Sign)$/);
  }
}

test('1. Fresh install: Home shows the empty message and zero counts after sign-in', async () => {
  const phone = createPhone({ templates });
  await launchApp(phone);

  await signIn(phone);

  expect(screen.getByText('No inspections yet. Add a site to begin.')).toBeOnTheScreen();
  expect(getButton('Open findings: 0')).toBeOnTheScreen();
  expect(getButton('Overdue action plans: 0')).toBeOnTheScreen();
});

test('2. Create site and zone: both appear and can be chosen in New Inspection', async () => {
  await launchApp(await createSignedInPhone({ templates }));

  await pressButton('Sites');
  await pressButton('Add site');
  await enterText('Site name', 'Plant North');
  await pressButton('Save');
  await pressButton('Add zone to Plant North');
  await enterText('Zone name', 'Boiler Room');
  await pressButton('Save');

  expect(screen.getByText('Plant North')).toBeOnTheScreen();
  expect(screen.getByText('Boiler Room')).toBeOnTheScreen();

  await openDrawerScreen('Home');
  await pressButton('New inspection');
  await pickOption('Site', 'Plant North');
  await pickOption('Zone', 'Boiler Room');

  expect(getButton('Site: Plant North')).toBeOnTheScreen();
  expect(getButton('Zone: Boiler Room')).toBeOnTheScreen();
});

test('3. Draft resume: Continue opens the same section with 3/10 after a restart', async () => {
  const phone = await startGeneralAreaInspection();
  await answerItem(1, 'Compliant');
  await answerItem(2, 'N/A');
  await pressButton('Next section');
  await answerItem(4, 'Compliant');

  await killAndRelaunchApp(phone);

  expect(screen.getByText('Boiler Room · Plant North')).toBeOnTheScreen();

  await pressButton('Continue');

  expect(getButton('Section 2 of 3 · Emergency readiness')).toBeOnTheScreen();
  expect(screen.getByText('3/10')).toBeOnTheScreen();
});

test('4. Answer timestamp: the PDF shows the time at which the answer was changed', async () => {
  const phone = await startGeneralAreaInspection();
  const { clock } = phone.services;
  clock.setTime('2027-01-07T09:14:00.000+01:00');
  await answerItem(2, 'N/A');
  clock.setTime('2027-01-07T09:20:00.000+01:00');
  await answerItem(2, 'Compliant');
  clock.setTime('2027-01-07T09:41:00.000+01:00');
  await answerOtherItems(2);

  await signAndComplete();

  const reportText = getBodyText(await shareReport(phone));
  expect(reportText).toContain('Floors are dry, clean and undamaged. Compliant 2027-01-07 09:20');
  expect(reportText).not.toContain('09:14');
});

test('5. Finding prompt: a Critical finding without an immediate action is not saved', async () => {
  const phone = await startGeneralAreaInspection();
  await answerItem(1, 'Non-compliant');

  expect(getTitle()).toBe('Record finding?');

  await pressButton('Record finding');
  await enterText('Description', 'Pallets block the east exit');
  await chooseOption('Critical');
  await pressButton('Save finding');

  expect(getFieldErrors()).toEqual({
    'Immediate action': 'A Critical finding needs an immediate action.',
  });
  expect(await listRows(phone.context, 'findings')).toEqual([]);
});

test('6. Completion blocked: Complete stays disabled and the missing item is listed', async () => {
  await startGeneralAreaInspection();
  await answerOtherItems(6);

  await drawSignature();

  expect(getButton('Complete')).toBeDisabled();
  expect(getButton('Required item not answered')).toHaveTextContent(
    /The first aid kit is marked, stocked and in date\./,
  );
});

test('7. Completion and report: a PDF with photos, findings and signature is shared', async () => {
  const phone = await startGeneralAreaInspection();
  await takePhoto(phone, getItemCard(1));
  await answerItem(1, 'Non-compliant');
  await pressButton('Record finding');
  await enterText('Description', 'Pallets block the east exit');
  await chooseOption('High');
  await enterText('Immediate action', 'Moved the pallets');
  await takePhoto(phone);
  await pressButton('Save finding');
  await answerOtherItems(1);

  await signAndComplete();

  expect(await listRows(phone.context, 'inspections')).toMatchObject([{ status: 'completed' }]);
  const html = await shareReport(phone);
  expect(readFile(screen.getByLabelText('Report preview').props.uri).toString()).toBe(html);
  expect(new Set(listEmbeddedJpegs(html)).size).toBe(2);
  expect(getBodyText(html)).toMatch(
    /F1 · High .* Pallets block the east exit .* Moved the pallets/,
  );
  expect(html).toContain(`d="${toSvgPath(SIGNATURE_STROKES)}"`);
});

test('8. Offline inspection: its photos are uploaded and it is synced after reconnecting', async () => {
  const phone = await startGeneralAreaInspection({ isConnected: false });
  await takePhoto(phone, getItemCard(1));
  await takePhoto(phone, getItemCard(1));
  await answerOtherItems();
  await signAndComplete();
  await pressButton('Back');
  await pressButton(/^Signed /);
  expect(listPhotoStates()).toEqual(['Waiting to upload', 'Waiting to upload']);

  await setConnected(phone, true);

  expect(listPhotoStates()).toEqual(['Uploaded', 'Uploaded']);
  await pressButton('Back');
  expect(getButton(/^Signed /)).toHaveTextContent(/Synced/);
});

test('9. Overdue finding: it is highlighted in the tracker and counted on Home', async () => {
  const phone = await createPhoneWithFinding({ transitions: ['start'] });
  phone.services.clock.setTime('2027-01-08T09:00:00.000+01:00');
  await launchApp(phone);
  expect(getButton('Overdue action plans: 1')).toBeOnTheScreen();

  await pressButton('Findings');

  expect(getButton(/Pallets block/)).toHaveTextContent(/In progress.*1 day overdue/);
  expect(getButton(/Pallets block/)).toHaveStyle({ backgroundColor: tones.danger.tint });
});

test('10. Closure permission: only a supervisor closes, and an AuditEvent records it', async () => {
  const phone = await launchNewActionPlan({ transitions: ['start', 'markDone'] });
  expect(getButton('Close')).toBeDisabled();
  expect(screen.getByText('Only a supervisor can close or reopen a finding.')).toBeOnTheScreen();
  await killApp();
  const supervisorPhone = await addColleaguePhone(phone, { role: 'supervisor' });
  await launchActionPlan(supervisorPhone);

  const events = await captureAuditEvents(supervisorPhone.context, async () => {
    await enterText('Closure notes', 'The exit is clear');
    await pressButton('Close');
    await pressButton('Close finding');
  });

  expect(getFindingStatus()).toBe('Closed');
  expect(events.filter(({ entityType }) => entityType === 'findings')).toMatchObject([
    {
      userId: supervisorPhone.user.id,
      fieldChanges: { status: { oldValue: 'done', newValue: 'closed' } },
    },
  ]);
});

test('11. Camera denied: a message links to Settings and the gallery still works', async () => {
  const { photoPicker } = (await startGeneralAreaInspection()).services;
  photoPicker.permissions.camera = 'denied';

  await pressButton('Camera', getItemCard(1));
  await pressControl('link', 'Open Settings');

  expect(getAlert(/^Rondalog is not allowed to use the camera\./)).toBeOnTheScreen();
  expect(photoPicker.settingsOpenCount).toBe(1);

  await photoPicker.queueImage();
  await pressButton('Gallery', getItemCard(1));

  expect(listThumbnailUris(getItemCard(1))).toHaveLength(1);
});

describe('Home to the share sheet, at the last site and with every item compliant,', () => {
  const defaultWindow = Dimensions.get('window');
  let pressSpy;

  beforeEach(() => {
    pressSpy = jest.spyOn(fireEvent, 'press');
  });
  afterEach(() => pressSpy.mockRestore());
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  async function reviewCompliantInspection({ height }) {
    Dimensions.set({ window: { ...defaultWindow, height, fontScale: 1 } });
    const phone = await createSignedInPhone({ templates });
    await startDraft(phone.context);
    await launchApp(phone);
    await pressButton('New inspection');
    await pickOption('Zone', 'Boiler Room');
    await pickOption('Template', 'General area safety');
    await pressButton('Start');
    await answerOtherItems();
    return phone;
  }

  test('takes 21 taps and a signature', async () => {
    const phone = await reviewCompliantInspection({ height: 844 });

    await signAndComplete();
    await shareReport(phone);

    expect(pressSpy).toHaveBeenCalledTimes(21);
  });

  test('takes 22 taps on a short screen, where one opens the signature pad', async () => {
    const phone = await reviewCompliantInspection({ height: 568 });

    await pressButton('Sign');
    await signAndComplete();
    await shareReport(phone);

    expect(pressSpy).toHaveBeenCalledTimes(22);
  });
});
