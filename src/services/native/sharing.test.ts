import { readDir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/app/tmp/',
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const REPORT = {
  name: 'relatório 2027.pdf',
  mimeType: 'application/pdf',
  content: 'JVBERg==',
  encoding: 'base64',
};

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('writes a shared file to the export directory in its encoding', async () => {
  await sharing.shareFile(REPORT);
  expect(writeFile).toHaveBeenCalledWith(`/app/tmp/exports/${REPORT.name}`, 'JVBERg==', 'base64');
});

test('shares the encoded file URL, and lets the user dismiss the sheet', async () => {
  await sharing.shareFile(REPORT);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app/tmp/exports/relat%C3%B3rio%202027.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('opens no share sheet when the file cannot be written', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(sharing.shareFile(REPORT)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('shares text, and lets the user dismiss the sheet', async () => {
  await sharing.shareText('ABC123');
  expect(Share.open).toHaveBeenCalledWith({ message: 'ABC123', failOnCancel: false });
});

test.each([
  ['android', ['exports', 'rn_image_picker_lib_temp_1.jpg']],
  ['ios', ['exports', 'rn_image_picker_lib_temp_1.jpg', 'other']],
])('on %s, deletes the cached files %j', async (platform, expectedPaths) => {
  jest.replaceProperty(Platform, 'OS', platform);
  readDir.mockResolvedValue(
    ['exports', 'rn_image_picker_lib_temp_1.jpg', 'other'].map(name => ({ name, path: name })),
  );
  await sharing.deleteCachedFiles();
  expect(unlink.mock.calls.flat()).toEqual(expectedPaths);
});
