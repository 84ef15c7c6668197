import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { logger } from './logger.js';
import { photoPicker } from './photoPicker.js';

jest.mock('expo-image-picker');

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const UNDETERMINED = { status: 'undetermined', granted: false };
const CANCELED_RESULT = { canceled: true, assets: null };
const IMAGE_URI = 'file:///cache/ImagePicker/photo.jpeg';
const EXIF = { DateTimeOriginal: '2026:12:08 16:45:09', OffsetTimeOriginal: '+01:00' };
const EXPECTED_IMAGE = { uri: IMAGE_URI, takenAt: '2026-12-08T16:45:09.000+01:00' };

function buildPickerResult(exif = EXIF) {
  return { canceled: false, assets: [{ uri: IMAGE_URI, width: 4000, height: 3000, exif }] };
}

function setAndroidApiLevel(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('takePhoto', () => {
  beforeEach(() => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);
    ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult());
  });

  test('gives the photo', async () => {
    expect(await photoPicker.takePhoto()).toEqual({ status: 'picked', images: [EXPECTED_IMAGE] });
  });

  test('reports a cancelled camera', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled', images: [] });
  });

  test('reports a denied permission without launching, which would reject', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('User rejected permissions'));

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied', images: [] });
  });

  test('works once the permission is granted in Settings', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
    await photoPicker.takePhoto();

    expect(await photoPicker.takePhoto()).toMatchObject({ status: 'picked' });
  });

  test('reports denied storage access on Android 9, where the camera needs it', async () => {
    setAndroidApiLevel(28);
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('User rejected permissions'));

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied', images: [] });
  });

  test('asks only for write access on Android 9, since the manifest blocks reading', async () => {
    setAndroidApiLevel(28);
    ImagePicker.requestMediaLibraryPermissionsAsync.mockImplementation(async (isWriteOnly) =>
      isWriteOnly ? GRANTED : DENIED,
    );

    expect(await photoPicker.takePhoto()).toMatchObject({ status: 'picked' });
  });

  test('does not ask for storage access on Android 10', async () => {
    setAndroidApiLevel(29);

    await photoPicker.takePhoto();

    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('pickPhotos', () => {
  beforeEach(() => ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult()));

  test('gives each photo with its EXIF time', async () => {
    expect(await photoPicker.pickPhotos(3)).toEqual({ status: 'picked', images: [EXPECTED_IMAGE] });
  });

  test('asks for at most maxCount originals with their EXIF data', async () => {
    await photoPicker.pickPhotos(3);

    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: 3,
      quality: 1,
      exif: true,
    });
  });

  test('requests no permission', async () => {
    await photoPicker.pickPhotos(3);

    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('rejects a maxCount of 0, which the picker treats as unlimited', async () => {
    await expect(photoPicker.pickPhotos(0)).rejects.toThrow('maxCount');
  });

  test('keeps the wall-clock time if there is no offset, as on Android', async () => {
    const exif = { DateTimeOriginal: '2026:12:08 16:45:09' };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult(exif));

    const { images } = await photoPicker.pickPhotos(1);

    expect(images[0].takenAt).toMatch(/^2026-12-08T16:45:09\.000[+-]/);
  });

  test.each([
    ['no EXIF data', null],
    ['only a modification time', { DateTime: '2027:01:07 09:00:00' }],
  ])('gives no time for a photo with %s', async (description, exif) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult(exif));

    const { images } = await photoPicker.pickPhotos(1);

    expect(images).toEqual([{ uri: IMAGE_URI, takenAt: null }]);
  });

  test('reports a cancelled gallery', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await photoPicker.pickPhotos(3)).toEqual({ status: 'cancelled', images: [] });
  });
});

describe('recoverPhotos', () => {
  // The in-memory file system dates its files with a counter that starts at the Unix epoch.
  const LAUNCHED_AT = '1970-01-01T01:00:00.000+01:00';

  function createCachedFile(fileName, content) {
    const file = new File(Paths.cache, 'ImagePicker', fileName);
    file.create({ intermediates: true });
    file.writeSync(content);
    return file;
  }

  beforeEach(() => ImagePicker.getPendingResultAsync.mockResolvedValue(null));
  afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

  test('gives the pending result, and not also the file it was copied from', async () => {
    createCachedFile('camera.jpeg', 'photo');
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(buildPickerResult());

    expect(await photoPicker.recoverPhotos(LAUNCHED_AT)).toEqual([EXPECTED_IMAGE]);
  });

  test('gives the file that the camera wrote if the result is lost', async () => {
    const { uri } = createCachedFile('camera.jpeg', 'photo');

    expect(await photoPicker.recoverPhotos(LAUNCHED_AT)).toEqual([{ uri, takenAt: null }]);
  });

  test('gives the file that the camera wrote if the result cannot be copied', async () => {
    const { uri } = createCachedFile('camera.jpeg', 'photo');
    ImagePicker.getPendingResultAsync.mockRejectedValueOnce(new Error('Failed to write a file'));
    jest.spyOn(logger, 'warn').mockImplementation();

    expect(await photoPicker.recoverPhotos(LAUNCHED_AT)).toEqual([{ uri, takenAt: null }]);
  });

  test('gives one photo if an earlier recovery left a copy beside the original', async () => {
    createCachedFile('camera.jpeg', 'photo');
    createCachedFile('copy.jpeg', 'photo');
    // The in-memory file system derives a digest from the URI, not from the content.
    jest.spyOn(File.prototype, 'digest').mockImplementation(File.prototype.text);

    expect(await photoPicker.recoverPhotos(LAUNCHED_AT)).toHaveLength(1);
  });

  test('gives several photos in the order in which they were picked', async () => {
    const expectedUris = ['b.jpeg', 'a.jpeg'].map((name) => createCachedFile(name, name).uri);

    const images = await photoPicker.recoverPhotos(LAUNCHED_AT);

    expect(images.map((image) => image.uri)).toEqual(expectedUris);
  });

  test('ignores the empty file of a camera that took no photo', async () => {
    createCachedFile('camera.jpeg', '');

    expect(await photoPicker.recoverPhotos(LAUNCHED_AT)).toEqual([]);
  });

  test('ignores a file from before the launch', async () => {
    const { lastModified } = createCachedFile('earlier.jpeg', 'photo');
    const launchedAt = new Date(lastModified + 1).toISOString();

    expect(await photoPicker.recoverPhotos(launchedAt)).toEqual([]);
  });

  test('gives nothing if the cache was emptied', async () => {
    expect(await photoPicker.recoverPhotos(LAUNCHED_AT)).toEqual([]);
  });
});

test.each([
  [false, UNDETERMINED],
  [false, GRANTED],
  [true, DENIED],
])('isGalleryDenied is %p for %j', async (isExpectedDenied, permission) => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(permission);

  expect(await photoPicker.isGalleryDenied()).toBe(isExpectedDenied);
});

test('openSettings opens the system settings of the app', async () => {
  await photoPicker.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
