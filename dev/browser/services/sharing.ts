import type { Sharing } from '../../../src/services/types';

const objectUrls: string[] = [];

/** A shared file is downloaded, and shared text is copied to the clipboard. */
export const sharing: Sharing = {
  async shareFile({ name, mimeType, content, encoding }) {
    const data =
      encoding === 'base64'
        ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
        : content;
    const href = URL.createObjectURL(new File([data], name, { type: mimeType }));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  shareText: text => navigator.clipboard.writeText(text),
  async deleteCachedFiles() {
    objectUrls.splice(0).forEach(URL.revokeObjectURL);
  },
};
