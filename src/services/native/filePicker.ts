import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { FilePicker, PickResult } from '../types';

/** Resizing needs both bounds, and a quality below 1 makes iOS convert HEIC to JPEG. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.8,
};
const DOCUMENT_TYPES = {
  pdf: [types.pdf],
  // Some Android file providers label a CSV file as plain text or as XLS.
  spreadsheet: [types.xlsx, types.csv, types.plainText, types.xls].flat(),
};

interface NativeFile {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

function toPickedResult({ uri, ...file }: NativeFile): PickResult {
  const name = file.name ?? 'upload';
  // Android fails an upload without a type. The server detects the format from the bytes.
  const type = file.type ?? 'application/octet-stream';
  return {
    status: 'picked',
    file: { name, uri, sizeBytes: file.size ?? null, formDataValue: { uri, name, type } },
  };
}

function toPhotoResult({ didCancel, errorCode, assets }: ImagePickerResponse): PickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'permissionDenied' };
  }
  const { uri, fileName, type, fileSize } = assets?.[0] ?? {};
  return uri
    ? toPickedResult({ uri, name: fileName, type, size: fileSize })
    : { status: 'unavailable' };
}

export const filePicker: FilePicker = {
  async takePhoto() {
    // iOS shows a black viewfinder instead of reporting a denial. Android needs no permission.
    const permission =
      Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : RESULTS.GRANTED;
    if (permission !== RESULTS.GRANTED) {
      return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'permissionDenied' };
    }
    return toPhotoResult(await launchCamera(PHOTO_OPTIONS));
  },

  pickPhoto: async () => toPhotoResult(await launchImageLibrary(PHOTO_OPTIONS)),

  async pickDocument(kind) {
    try {
      const [document] = await pick({ type: DOCUMENT_TYPES[kind] });
      return toPickedResult(document);
    } catch (error) {
      if (!isErrorWithCode(error)) {
        throw error;
      }
      // IN_PROGRESS is a second tap while the picker opens; the first call delivers the file.
      const isCancelled =
        error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS;
      return { status: isCancelled ? 'cancelled' : 'unavailable' };
    }
  },

  openSystemSettings: () => Linking.openSettings(),
};
