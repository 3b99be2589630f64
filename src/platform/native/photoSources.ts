import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  type PermissionResponse,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoResult, PhotoSources } from '../photoSources';
import { launchScanner } from './launchScanner';
import { listUnimportedPhotos } from './temporaryFiles';

/** Quality 1 avoids a lossy encoding before our own. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Android throws if the limit exceeds `MediaStore.getPickImagesMaxLimit()`. */
const MAX_SELECTION_COUNT = Platform.OS === 'android' ? 100 : Infinity;

async function isGranted(response: Promise<PermissionResponse>): Promise<boolean> {
  try {
    return (await response).granted;
  } catch {
    return false;
  }
}

async function toPhotoResult(pickerResult: Promise<ImagePickerResult>): Promise<PhotoResult> {
  try {
    const { assets } = await pickerResult;
    if (!assets?.length) return { status: 'cancelled' };
    return { status: 'captured', uris: assets.map(({ uri }) => uri) };
  } catch {
    return { status: 'unavailable' };
  }
}

export const photoSources: PhotoSources = {
  hasCameraPermission: () => isGranted(getCameraPermissionsAsync()),

  requestCameraPermission: () => isGranted(requestCameraPermissionsAsync()),

  launchCamera: () => toPhotoResult(launchCameraAsync(PICKER_OPTIONS)),

  launchScanner,

  launchPhotoPicker: (maxCount) =>
    toPhotoResult(
      launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      }),
    ),

  async takePendingPhotoUris() {
    const result = await getPendingResultAsync().catch(() => null);
    const assets = result && 'assets' in result ? result.assets : null;
    const resultFiles = (assets ?? []).map(({ uri }) => new File(uri));
    // The library leaves the camera's own file beside its byte-for-byte copy, and an empty file
    // after a cancellation.
    const knownSizes = [0, ...resultFiles.map(({ size }) => size)];
    const otherFiles = listUnimportedPhotos().filter(({ size }) => !knownSizes.includes(size));
    return [...otherFiles, ...resultFiles].map(({ uri }) => uri);
  },
};
