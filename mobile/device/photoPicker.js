import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { parseExifTimestamp } from './exif.js';
import { logger } from './logger.js';

const ANDROID_10_API_LEVEL = 29;
const PICKER_CACHE_DIRECTORY = 'ImagePicker';
// At quality 1 the picker copies the original. Any lower value decodes it at full size.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: true };
const CANCELLED_RESULT = { status: 'cancelled', images: [] };

function toImage({ uri, exif }) {
  return { uri, takenAt: parseExifTimestamp(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal) };
}

function toPickResult({ canceled, assets }) {
  return canceled || assets.length === 0
    ? CANCELLED_RESULT
    : { status: 'picked', images: assets.map(toImage) };
}

/** Returns true if the user grants what the camera needs: before Android 10, storage as well. */
async function requestCameraAccess() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (granted && Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL) {
    const isWriteOnly = true;
    return (await ImagePicker.requestMediaLibraryPermissionsAsync(isWriteOnly)).granted;
  }
  return granted;
}

/** Returns the distinct images written to the picker's cache since `launchedAt`, oldest first. */
async function listCachedImages(launchedAt) {
  const directory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY);
  const entries = directory.exists ? directory.list() : [];
  // The picker creates an empty file for the camera, which stays empty if no photo is taken.
  const files = entries
    .filter((entry) => entry instanceof File && entry.size > 0)
    .filter((file) => file.lastModified >= Date.parse(launchedAt))
    .sort((first, second) => first.lastModified - second.lastModified);

  // Reading a pending result copies the camera's file and leaves the original.
  const imagesByHash = new Map();
  for (const file of files) {
    imagesByHash.set(await file.digest('SHA-256'), { uri: file.uri, takenAt: null });
  }
  return [...imagesByHash.values()];
}

// Calls must not overlap: on iOS the first would never settle.
export const photoPicker = {
  async takePhoto() {
    if (!(await requestCameraAccess())) {
      return { status: 'denied', images: [] };
    }
    return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async pickPhotos(maxCount) {
    // The picker treats a selectionLimit of 0 as unlimited.
    if (!Number.isInteger(maxCount) || maxCount < 1) {
      throw new RangeError(`maxCount must be a positive integer, got ${maxCount}.`);
    }
    return toPickResult(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    );
  },

  /** Delete each image's file once it is attached, or the next call returns it again. */
  async recoverPhotos(launchedAt) {
    try {
      const pendingResult = await ImagePicker.getPendingResultAsync();
      if (pendingResult?.assets) {
        return pendingResult.assets.map(toImage);
      }
    } catch (error) {
      logger.warn('The pending picker result is unreadable; searching the picker cache.', error);
    }
    // The result is lost if the process ends without onDestroy, but the camera still writes its file.
    return listCachedImages(launchedAt);
  },

  async isGalleryDenied() {
    // The system gallery needs no permission, so the status is usually undetermined.
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return status === 'denied';
  },

  async openSettings() {
    await Linking.openSettings();
  },
};
