import type { FilePicker, PickResult } from '../../../src/services/types';

const MAX_PHOTO_SIDE = 2000;
const PHOTO_QUALITY = 0.8;
const DOCUMENT_EXTENSIONS = { pdf: '.pdf', spreadsheet: '.csv,.xlsx' };

function chooseFile(accept: string, capture?: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  if (capture) {
    input.capture = capture;
  }
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Like the phone's picker, returns `photo` unchanged when it is small or cannot be decoded. */
async function downscalePhoto(photo: File): Promise<File> {
  const bitmap = await createImageBitmap(photo).catch(() => null);
  if (!bitmap || Math.max(bitmap.width, bitmap.height) <= MAX_PHOTO_SIDE) {
    return photo;
  }
  const scale = MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height);
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return new File([jpeg], photo.name, { type: jpeg.type });
}

function toPickResult(file: File | null): PickResult {
  if (!file) {
    return { status: 'cancelled' };
  }
  const uri = URL.createObjectURL(file);
  return {
    status: 'picked',
    file: { name: file.name, uri, sizeBytes: file.size, formDataValue: file },
  };
}

async function choosePhoto(capture?: string): Promise<PickResult> {
  const photo = await chooseFile('image/*', capture);
  return toPickResult(photo && (await downscalePhoto(photo)));
}

export const filePicker: FilePicker = {
  takePhoto: () => choosePhoto('environment'),
  pickPhoto: () => choosePhoto(),
  pickDocument: async kind => toPickResult(await chooseFile(DOCUMENT_EXTENSIONS[kind])),
  openSystemSettings: async () => console.info('A phone opens its settings for Provento here.'),
};
