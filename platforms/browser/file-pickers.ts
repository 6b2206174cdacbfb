import type { ImagePicker } from '../../src/app/device';

/** Resolves to an empty list when the user cancels. */
export function pickFiles(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...attributes });
  // Safari sends no event to an input that is not in the document.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function pickImages(attributes: { capture: string } | { multiple: true }): Promise<string[]> {
  return (await pickFiles({ accept: 'image/*', ...attributes })).map((file) => URL.createObjectURL(file));
}

export const imagePicker: ImagePicker = {
  takePhotos: () => pickImages({ capture: 'environment' }),
  pickFromLibrary: () => pickImages({ multiple: true }),
};
