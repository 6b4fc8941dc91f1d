import type { Phone } from './phone.ts';

/** Adds to a form's tray: a demo file by its title ("Dripping pipe"), or files as if from disk. */
export async function addMedia(phone: Phone, kind: 'photo' | 'video', picked: string | Blob[]) {
  await phone.button('Add a photo or video').click();
  await phone.button(kind === 'photo' ? /^Choose photos/ : /^Choose a video/).click();
  if (typeof picked === 'string') return phone.button(picked).click();
  const files = await Promise.all(
    picked.map(async (blob, index) => ({
      name: `file-${index}`,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(await blob.arrayBuffer()),
    })),
  );
  await phone.page.locator('dialog input[type=file]').setInputFiles(files);
}
