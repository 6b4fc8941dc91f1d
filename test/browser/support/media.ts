import { writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';
import type { Phone } from './phone.ts';

/** Adds to a form's tray: a demo file by its title ("Dripping pipe"), or files as if from disk. */
export async function addMedia(phone: Phone, kind: 'photo' | 'video', picked: string | Blob[]) {
  await phone.button('Add a photo or video').click();
  await phone.button(kind === 'photo' ? /^Choose photos/ : /^Choose a video/).click();
  if (typeof picked === 'string') return phone.button(picked).click();
  const files = await Promise.all(
    // By way of the disk, because Playwright hands over no more than 50 MB from memory.
    picked.map(async (blob) => {
      const path = test.info().outputPath(crypto.randomUUID());
      await writeFile(path, blob.stream());
      return path;
    }),
  );
  await phone.page.locator('dialog input[type=file]').setInputFiles(files);
}
