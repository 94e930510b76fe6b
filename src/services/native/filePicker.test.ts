import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { filePicker } from './filePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: error => 'code' in error,
  types: { pdf: 'pdf', xlsx: 'xlsx', xls: 'xls', plainText: 'text', csv: ['csv', 'csv-alias'] },
  pick: jest.fn(),
}));

const PHOTO = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpeg', fileSize: 900 };

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('pickPhoto', () => {
  test('returns the photo in the form that FormData uploads', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });
    expect(await filePicker.pickPhoto()).toEqual({
      status: 'picked',
      file: {
        name: 'a.jpg',
        uri: PHOTO.uri,
        sizeBytes: 900,
        formDataValue: { uri: PHOTO.uri, name: 'a.jpg', type: 'image/jpeg' },
      },
    });
  });

  test('asks for a re-encoded photo of at most 2000 px', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    await filePicker.pickPhoto();
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 2000, maxHeight: 2000, quality: 0.8 }),
    );
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'permissionDenied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
    [{ assets: [] }, 'unavailable'],
  ])('maps %j to %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await filePicker.pickPhoto()).toEqual({ status });
  });
});

describe('takePhoto', () => {
  beforeEach(() => launchCamera.mockResolvedValue({ assets: [PHOTO] }));

  test.each([
    ['granted', 'picked'],
    ['blocked', 'permissionDenied'],
    ['denied', 'permissionDenied'],
    ['unavailable', 'unavailable'],
  ])('on iOS, permission %s gives %s', async (permission, status) => {
    request.mockResolvedValue(permission);
    expect(await filePicker.takePhoto()).toMatchObject({ status });
  });

  test('on Android, opens the camera without a permission request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expect(await filePicker.takePhoto()).toMatchObject({ status: 'picked' });
    expect(request).not.toHaveBeenCalled();
  });
});

describe('pickDocument', () => {
  test('gives a document without metadata a name and a type', async () => {
    pick.mockResolvedValue([{ uri: 'content://7', name: null, type: null, size: null }]);
    expect((await filePicker.pickDocument('pdf')).file).toMatchObject({
      sizeBytes: null,
      formDataValue: { uri: 'content://7', name: 'upload', type: 'application/octet-stream' },
    });
  });

  test('offers every type that a CSV file can have', async () => {
    pick.mockResolvedValue([{ uri: 'content://7' }]);
    await filePicker.pickDocument('spreadsheet');
    expect(pick).toHaveBeenCalledWith({ type: ['xlsx', 'csv', 'csv-alias', 'text', 'xls'] });
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['ASYNC_OP_IN_PROGRESS', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
  ])('maps error code %s to %s', async (code, status) => {
    pick.mockRejectedValue({ code });
    expect(await filePicker.pickDocument('pdf')).toEqual({ status });
  });

  test('rethrows an error without a code', async () => {
    pick.mockRejectedValue(new TypeError('Unexpected type option'));
    await expect(filePicker.pickDocument('pdf')).rejects.toThrow(TypeError);
  });
});
