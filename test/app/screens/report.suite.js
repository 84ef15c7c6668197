import { toSvgPath } from '@rondalog/domain/strokes.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { SIGNATURE_STROKES } from '../../builders.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import { addFinding, addPhotos, getAnswerOwner, signDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { pressButton, pressButtonRepeatedly } from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchCompletedInspection } from '../support/launch.js';
import { createPhoneWithAnsweredDraft } from '../support/phone.js';
import { getAlert, getButton, getDrawnPath, listLabels, queryButton } from '../support/queries.js';
import { scrollToRow } from '../support/scroll.js';

let phone;
let printer;
let sharing;

beforeEach(async () => {
  phone = await createPhoneWithAnsweredDraft();
  ({ printer, sharing } = phone.services);
  await addPhotos(phone.context, getAnswerOwner(phone.draft));
  await addFinding(phone.context, phone.draft, { description: 'Guard missing' });
  await signDraft(phone.context, phone.draft);
  await launchCompletedInspection(phone);
});

describe('a completed inspection', () => {
  test('shows what was signed', () => {
    expect(screen.getByLabelText('100%, 2 of 2 answered')).toBeOnTheScreen();
    expect(screen.getByText('Guard missing')).toBeOnTheScreen();
    expect(screen.getByText('Signed by Ana Ruiz')).toBeOnTheScreen();
    expect(getDrawnPath('Signature')).toBe(toSvgPath(SIGNATURE_STROKES));
  });

  test('has no control that changes it, even in the photo viewer', async () => {
    await scrollToRow(12);
    expect(listLabels(/button|radio/)).toEqual([
      'Back',
      'Sync status: Synced',
      'History',
      'Follow-up PDF',
      'Action plan',
      'Photo 1 of 1',
      'Report',
    ]);

    await pressButton('Photo 1 of 1');
    expect(queryButton('Remove photo')).not.toBeOnTheScreen();
  });
});

describe('building the report', () => {
  test('shows progress, with Share disabled until the end', async () => {
    const resize = suspendNextCall(phone.services.imageResizer, 'resizeToBase64');

    await pressButton('Report');
    expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 1' })).toBeOnTheScreen();
    expect(getButton('Share')).toBeDisabled();

    await runUntilIdle(await resize);
    expect(getButton('Share')).toBeEnabled();
  });

  test('happens once, even if the screen is reopened meanwhile', async () => {
    const printing = suspendNextCall(printer, 'printToFile');
    await pressButton('Report');

    await pressButton('Back');
    await pressButton('Report');
    await runUntilIdle(await printing);

    expect(screen.getByLabelText('Report preview')).toBeOnTheScreen();
    expect(printer.printJobs).toHaveLength(1);
  });

  test('again leaves a PDF to share, even if the screen is reopened meanwhile', async () => {
    await pressButton('Report');
    const printing = suspendNextCall(printer, 'printToFile');
    await pressButton('Regenerate');

    await pressButton('Back');
    await pressButton('Report');
    await runUntilIdle(await printing);

    expect(await shareReport(phone)).toBe(printer.printJobs[1].html);
  });
});

describe('a failed build', () => {
  beforeEach(async () => {
    phone.services.disk.isFull = true;
    await pressButton('Report');
    phone.services.disk.isFull = false;
  });

  test('gives its reason, and the inspection stays completed', async () => {
    expect(screen.getByText('Report could not be created')).toBeOnTheScreen();
    expect(screen.getByText(/storage is full.* still signed and saved\.$/)).toBeOnTheScreen();
    expect(getButton('Share')).toBeDisabled();
    expect(await listRows(phone.context, 'inspections')).toMatchObject([{ status: 'completed' }]);
  });

  test('is repeated by Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByLabelText('Report preview')).toBeOnTheScreen();
  });
});

describe('a built report', () => {
  beforeEach(() => pressButton('Report'));

  test('is shared once for a double tap, named after site, zone and date', async () => {
    await pressButtonRepeatedly('Share');

    expect(sharing.sharedFiles).toMatchObject([
      {
        uri: expect.stringMatching(/\/Plant-North-Boiler-Room-2027-01-07\.pdf$/),
        mimeType: 'application/pdf',
      },
    ]);
  });

  test('opens in the system viewer', async () => {
    await pressButton('Open PDF');

    expect(sharing.openedUris).toEqual([expect.stringMatching(/\.pdf$/)]);
  });

  test('points to Share if the phone has no PDF viewer', async () => {
    jest.spyOn(sharing, 'openFile').mockRejectedValue(new Error('No activity found'));

    await pressButton('Open PDF');

    expect(getAlert(/Use Share instead\.$/)).toBeOnTheScreen();
  });

  test('can be shared even if its preview fails', async () => {
    await runUntilIdle(() => fireEvent(screen.getByLabelText('Report preview'), 'error'));

    expect(screen.getByText(/^The preview cannot be shown\./)).toBeOnTheScreen();
    expect(getButton('Share')).toBeEnabled();
  });
});
