import { MAX_PHOTOS_PER_INSPECTION } from '@rondalog/domain/limits.js';
import { screen } from '@testing-library/react-native';

import { buildItems } from '../../builders.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import { addPhotos, getAnswerOwner } from '../../scenarios.js';
import { insertPhotoRows, readStoredState } from '../../storedState.js';
import { pressButton, pressButtonRepeatedly, removePhoto, takePhoto } from '../support/actions.js';
import { listPhotoFileUris } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { launchRunner } from '../support/launch.js';
import { createPhoneWithDraft, killAndRelaunchApp, setAppState } from '../support/phone.js';
import {
  getAlert,
  getButton,
  getImageUri,
  getTitle,
  listThumbnailUris,
  queryButton,
} from '../support/queries.js';

let phone;
let photoPicker;

beforeEach(async () => {
  phone = await createPhoneWithDraft({ items: buildItems([1, 1]) });
  photoPicker = phone.services.photoPicker;
});

describe('adding a photo', () => {
  beforeEach(() => launchRunner(phone));

  test('compresses it to 1600 pixels at quality 0.8, and leaves nothing in the cache', async () => {
    const resizeToFile = jest.spyOn(phone.services.imageResizer, 'resizeToFile');

    await takePhoto(phone);

    expect(resizeToFile).toHaveBeenCalledWith(expect.any(String), { maxEdge: 1600, quality: 0.8 });
    expect(listPhotoFileUris(phone)).toEqual([listThumbnailUris()[0]]);
    expect(phone.services.disk.listTemporaryFiles()).toEqual([]);
  });

  test('opens the camera once for a double tap', async () => {
    const openCamera = jest.spyOn(photoPicker, 'takePhoto');

    await pressButtonRepeatedly('Camera');

    expect(openCamera).toHaveBeenCalledTimes(1);
  });

  test('changes nothing if the picker is cancelled', async () => {
    const expectedState = await readStoredState(phone.context);

    await pressButton('Camera');

    expect(await readStoredState(phone.context)).toEqual(expectedState);
    expect(getButton('Camera')).toBeEnabled();
  });

  test('says that there is no photo if the picker is cancelled', async () => {
    await pressButton('Camera');

    expect(screen.getByText('No photo was added.')).toBeOnTheScreen();
  });

  test('keeps the other photos if one file is not a picture', async () => {
    await photoPicker.queueImage({ content: 'not a JPEG' });
    await photoPicker.queueImage();

    await pressButton('Gallery');

    expect(getAlert(/^The photo was not added\. The file may not be a picture/)).toBeOnTheScreen();
    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('is refused, with the reason, at the limit of the inspection', async () => {
    await insertPhotoRows(phone.context, phone.draft, MAX_PHOTOS_PER_INSPECTION);

    await takePhoto(phone);

    expect(getAlert(/^An inspection can have 300 photos\./)).toBeOnTheScreen();
    expect(listPhotoFileUris(phone)).toEqual([]);
  });

  test('shows progress and then the photo, even if the section is left meanwhile', async () => {
    const compression = suspendNextCall(phone.services.imageResizer, 'resizeToFile');
    await takePhoto(phone);

    await pressButton('Next section');
    await pressButton('Previous');
    expect(screen.getByText('Adding photos…')).toBeOnTheScreen();

    await runUntilIdle(await compression);
    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('finishes at the next start if the process dies during compression', async () => {
    suspendNextCall(phone.services.imageResizer, 'resizeToFile');
    await takePhoto(phone);

    await killAndRelaunchApp(phone);

    expect(listThumbnailUris()).toHaveLength(1);
  });
});

describe('Gallery', () => {
  test('is hidden until photo access is allowed again in Settings', async () => {
    photoPicker.permissions.gallery = 'denied';
    await launchRunner(phone);
    expect(queryButton('Gallery')).not.toBeOnTheScreen();

    await setAppState('background');
    photoPicker.permissions.gallery = 'granted';
    await setAppState('active');

    expect(getButton('Gallery')).toBeOnTheScreen();
  });

  test('is hidden when its picker is refused access', async () => {
    await launchRunner(phone);
    photoPicker.permissions.gallery = 'denied';

    await pressButton('Gallery');

    expect(queryButton('Gallery')).not.toBeOnTheScreen();
    expect(getButton('Camera')).toBeEnabled();
  });
});

describe('the viewer', () => {
  let photoUris;

  beforeEach(async () => {
    const owner = getAnswerOwner(phone.draft);
    await addPhotos(phone.context, owner);
    await addPhotos(phone.context, owner, { captureSource: 'gallery' });
    await launchRunner(phone);
    photoUris = listThumbnailUris();
  });

  test('opens at the tapped photo, with its origin', async () => {
    await pressButton('Photo 2 of 2');

    expect(getImageUri(screen.getByLabelText('Photo 2 of 2'))).toBe(photoUris[1]);
    expect(screen.getByText('From the gallery, date unknown')).toBeOnTheScreen();
  });

  test('steps through the photos, and stops at the first', async () => {
    await pressButton('Photo 2 of 2');

    await pressButtonRepeatedly('Previous photo');

    expect(screen.getByText('Taken 2027-01-07 09:00')).toBeOnTheScreen();
    expect(getButton('Previous photo')).toBeDisabled();
  });

  test('closes only itself at a double tap', async () => {
    await pressButton('Photo 1 of 2');

    await pressButtonRepeatedly('Close');

    expect(getTitle()).toBe('Boiler Room');
  });

  test('removes the shown photo and its file', async () => {
    await removePhoto('Photo 1 of 2');

    expect(listThumbnailUris()).toEqual([photoUris[1]]);
    expect(listPhotoFileUris(phone)).toEqual([photoUris[1]]);
  });

  test('keeps the photo if its removal is cancelled', async () => {
    await pressButton('Photo 1 of 2');

    await pressButton('Remove photo');
    await pressButton('Cancel');

    expect(listPhotoFileUris(phone)).toHaveLength(2);
  });
});
