import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { buildItems } from '../../builders.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import { getBodyText, listEmbeddedJpegs } from '../../report/html.js';
import { addFinding, addPhotos, getAnswerOwner, signDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  chooseOption,
  enterText,
  pressButton,
  removePhoto,
  signAndComplete,
  takePhoto,
} from '../support/actions.js';
import { listPhotoFileUris, readFile, shareReport } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import {
  launchCompletedInspection,
  launchFindingEditor,
  launchReport,
  launchRunner,
} from '../support/launch.js';
import {
  createPhoneWithAnsweredDraft,
  createPhoneWithDraft,
  killAndRelaunchApp,
  killApp,
  setAppState,
  setConnected,
} from '../support/phone.js';
import {
  getButton,
  getItemCard,
  getOption,
  getTextInput,
  getTitle,
  listThumbnailUris,
} from '../support/queries.js';
import { getList, scrollToRow } from '../support/scroll.js';
import { getSyncStatus, resumeApp } from '../support/sync.js';

describe('after the document directory moves and the cache is emptied', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithAnsweredDraft();
    await addPhotos(phone.context, getAnswerOwner(phone.draft));
    await signDraft(phone.context, phone.draft);
    phone.services.networkStatus.setConnected(false);
    await launchReport(phone);
    await killApp();
    phone.services.disk.simulateSystemUpdate();
    await launchCompletedInspection(phone);
  });

  test('the photo and the signature still show', () => {
    const [photoUri] = listPhotoFileUris(phone);

    expect(listThumbnailUris()).toEqual([photoUri]);
    expect(screen.getByRole('img', { name: 'Signature' })).toBeOnTheScreen();
  });

  test('the photo, the signature and the PDF are still uploaded', async () => {
    await setConnected(phone, true);

    expect(phone.services.uploader.attempts).toHaveLength(3);
    expect(getSyncStatus()).toBe('Synced');
  });

  test('the stored PDF is still shared', async () => {
    await pressButton('Report');

    expect(listEmbeddedJpegs(await shareReport(phone))).toHaveLength(1);
    expect(phone.services.printer.printJobs).toHaveLength(1);
  });

  test('the report prints as it did before', async () => {
    await pressButton('Report');

    await pressButton('Regenerate');

    const [earlierJob, laterJob] = phone.services.printer.printJobs;
    expect(laterJob).toEqual(earlierJob);
  });
});

describe('when the process dies while the camera is open', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft({ items: buildItems([3]) });
    jest.spyOn(phone.services.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  });

  test('a half-typed finding is back, even if Android returns no photo', async () => {
    await launchFindingEditor(phone);
    await chooseOption('High');
    await enterText('Description', 'Guard miss');
    await pressButton('Camera');

    await killAndRelaunchApp(phone);

    expect(getTextInput('Description')).toHaveDisplayValue('Guard miss');
    expect(getOption('High')).toBeChecked();
  });

  test('the photo that Android returns is saved with the finding', async () => {
    await launchFindingEditor(phone);
    await chooseOption('Low');
    await enterText('Description', 'Guard missing');
    await takePhoto(phone);

    await killAndRelaunchApp(phone);
    await pressButton('Save finding');

    const [finding] = await listRows(phone.context, 'findings');
    expect(await listRows(phone.context, 'photos')).toMatchObject([{ ownerId: finding.id }]);
    expect(getButton('Guard missing', getItemCard(1))).toBeOnTheScreen();
  });

  test('the runner opens at the item, with the photo that Android returns', async () => {
    await launchRunner(phone);
    await takePhoto(phone, getItemCard(3));

    await killAndRelaunchApp(phone);

    expect(listThumbnailUris(getItemCard(3))).toHaveLength(1);
    expect(getButton('Show 2 earlier items')).toBeOnTheScreen();
  });

  test('a second restart does not attach the photo again', async () => {
    await launchRunner(phone);
    await takePhoto(phone, getItemCard(1));
    await killAndRelaunchApp(phone);

    await killAndRelaunchApp(phone);

    expect(getTitle()).toBe('Home');
    expect(await listRows(phone.context, 'photos')).toHaveLength(1);
  });
});

test('cancelling an edit that replaced a finding’s photo keeps only the first', async () => {
  const phone = await createPhoneWithDraft();
  await addFinding(phone.context, phone.draft, { description: 'Guard missing', photoCount: 1 });
  const [firstPhotoUri] = listPhotoFileUris(phone);
  await launchRunner(phone);
  const expectedRows = await listRows(phone.context, 'photos');
  await pressButton('Guard missing');
  await removePhoto('Photo 1 of 1');
  await takePhoto(phone);

  await pressButton('Cancel');
  await pressButton('Discard');
  await resumeApp();

  await pressButton('Guard missing');
  expect(listThumbnailUris()).toEqual([firstPhotoUri]);
  expect(listPhotoFileUris(phone)).toEqual([firstPhotoUri]);
  expect(await listRows(phone.context, 'photos')).toEqual(expectedRows);
  expect(phone.services.uploader.attempts).toMatchObject([{ id: expectedRows[0].id }]);
});

test.each([
  { width: 4000, height: 3000, orientation: 6, expected: { width: 1200, height: 1600 } },
  { width: 800, height: 600, orientation: 1, expected: { width: 800, height: 600 } },
])(
  'a photo of $width×$height with EXIF orientation $orientation is stored at $expected',
  async ({ width, height, orientation, expected }) => {
    const image = sharp({ create: { width, height, channels: 3, background: 'grey' } });
    const content = await image.withMetadata({ orientation }).jpeg().toBuffer();
    const phone = await createPhoneWithDraft();
    await launchRunner(phone);

    await takePhoto(phone, getItemCard(1), { content });

    const [uri] = listThumbnailUris();
    expect(await sharp(readFile(uri)).metadata()).toMatchObject(expected);
  },
);

test('the PDF marks gallery photos, with their true date or none', async () => {
  const phone = await createPhoneWithAnsweredDraft();
  await phone.services.photoPicker.queueImage({ takenAt: '2026-12-08T16:05:00.000+01:00' });
  await phone.services.photoPicker.queueImage({ takenAt: null });
  await launchRunner(phone);

  await pressButton('Gallery', getItemCard(1));
  await pressButton('Review & Sign');
  await signAndComplete();

  const reportText = getBodyText(await shareReport(phone));
  expect(reportText).toContain('From the gallery, taken 2026-12-08 16:05');
  expect(reportText).toContain('From the gallery, date unknown');
});

describe.each([
  {
    ownerName: 'an answer',
    async launchOwner(phone, count) {
      await addPhotos(phone.context, getAnswerOwner(phone.draft), { count });
      await launchRunner(phone);
    },
  },
  {
    ownerName: 'a finding',
    async launchOwner(phone, photoCount) {
      await addFinding(phone.context, phone.draft, { description: 'Guard missing', photoCount });
      await launchRunner(phone);
      await pressButton('Guard missing');
    },
  },
])('the photo limit of $ownerName', ({ launchOwner }) => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft({ items: buildItems([1]) });
  });

  test('lets the gallery pick one more after nine', async () => {
    await launchOwner(phone, 9);
    const pickPhotos = jest.spyOn(phone.services.photoPicker, 'pickPhotos');
    await phone.services.photoPicker.queueImage();

    await pressButton('Gallery');

    expect(pickPhotos).toHaveBeenCalledWith(1);
    expect(listThumbnailUris()).toHaveLength(10);
  });

  test('disables both buttons at ten, with the reason', async () => {
    await launchOwner(phone, 10);

    expect(getButton('Camera')).toBeDisabled();
    expect(getButton('Gallery')).toBeDisabled();
    expect(
      screen.getByText('10 photos is the limit. Remove one to add another.'),
    ).toBeOnTheScreen();
  });
});

test('item 40 is still in view after a return from the camera', async () => {
  const phone = await createPhoneWithDraft({ items: buildItems([42]) });
  await launchRunner(phone);
  await scrollToRow(39);
  const list = getList();
  const camera = suspendNextCall(phone.services.photoPicker, 'takePhoto');
  await takePhoto(phone, getItemCard(40));
  await setAppState('background');

  await setAppState('active');
  await runUntilIdle(await camera);

  // A native scroll view keeps its offset for as long as it stays mounted.
  expect(list).toBeOnTheScreen();
  expect(listThumbnailUris(getItemCard(40))).toHaveLength(1);
});
