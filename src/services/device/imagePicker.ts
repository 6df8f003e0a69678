import { Platform } from 'react-native';
import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_IMAGE_SIDE } from '../../formats/media/imageSize';
import type { ImageSourceFailure, ImageSourceResult } from '../imageSources';
import { fileSystem, removeTemporaryFiles } from './fileSystem';
import { convertUriToPath, getFileName, getParentDirectory } from './paths';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIDE,
  maxHeight: MAX_IMAGE_SIDE,
  quality: 0.8,
};

const FAILURES_BY_ERROR_CODE: Record<ErrorCode, ImageSourceFailure> = {
  camera_unavailable: 'noCamera',
  permission: 'permissionDenied',
  others: 'unreadable',
};

/** Android also leaves a full-size copy, with its location data, under this prefix. */
const ANDROID_FILE_PREFIX = 'rn_image_picker_lib_temp_';

async function readResponse({
  didCancel,
  errorCode = 'others',
  assets,
}: ImagePickerResponse): Promise<ImageSourceResult> {
  const uri = assets?.[0]?.uri;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (!uri) {
    return { status: 'failed', reason: FAILURES_BY_ERROR_CODE[errorCode] };
  }
  const path = convertUriToPath(uri);
  try {
    return { status: 'read', bytes: await fileSystem.readBytes(path) };
  } catch {
    // iOS reports a photo that it failed to load as a file that does not exist.
    return { status: 'failed', reason: 'unreadable' };
  } finally {
    await removeTemporaryFiles(
      getParentDirectory(path),
      name =>
        name === getFileName(path) || name.startsWith(ANDROID_FILE_PREFIX),
    );
  }
}

export async function readCameraImage(): Promise<ImageSourceResult> {
  // Denied access opens a black viewfinder on iOS. Android's camera app needs no permission.
  const status =
    Platform.OS === 'ios'
      ? await request(PERMISSIONS.IOS.CAMERA)
      : RESULTS.GRANTED;
  if (status !== RESULTS.GRANTED) {
    return {
      status: 'failed',
      reason: status === RESULTS.UNAVAILABLE ? 'noCamera' : 'permissionDenied',
    };
  }
  return readResponse(await launchCamera(PICKER_OPTIONS));
}

export async function readLibraryImage(): Promise<ImageSourceResult> {
  return readResponse(await launchImageLibrary(PICKER_OPTIONS));
}
