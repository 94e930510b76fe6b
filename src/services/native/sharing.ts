import {
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
const ANDROID_PHOTO_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the temporary directory is the cache, where libraries keep their own files too. */
function holdsUserData(name: string): boolean {
  return (
    Platform.OS === 'ios' || name === EXPORT_DIRECTORY_NAME || name.startsWith(ANDROID_PHOTO_PREFIX)
  );
}

export const sharing: Sharing = {
  async shareFile({ name, mimeType, content, encoding }) {
    // react-native-share's Android file provider exposes the cache directory only.
    const directory = `${TemporaryDirectoryPath.replace(/\/$/, '')}/${EXPORT_DIRECTORY_NAME}`;
    await mkdir(directory);
    await writeFile(`${directory}/${name}`, content, encoding);
    await Share.open({
      url: `file://${directory}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async deleteCachedFiles() {
    const items = await readDir(TemporaryDirectoryPath);
    await Promise.all(
      items.filter(item => holdsUserData(item.name)).map(item => unlink(item.path)),
    );
  },
};
