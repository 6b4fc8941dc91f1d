import { readFile } from 'node:fs/promises';
import { checkPhotoPixels } from '@sitehand/core';
import pLimit from 'p-limit';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import type { FileStore } from '../files/file-store.ts';
import { orRefuse } from '../http/errors.ts';
import { refuseAsDamaged } from './errors.ts';
import { decodeHeic } from './heic.ts';
import { thumbnailName, type Content } from './stored-files.ts';

interface Jpeg {
  data: Buffer;
  info: OutputInfo;
}

const fullSidePx = 2560;
const thumbnailSidePx = 640;

// One picture at a time takes one core and one picture's memory, however many arrive together.
const inTurn = pLimit(1);
// No picture is opened twice, so a cache would only hold memory.
sharp.cache(false);

/** sharp writes no metadata unless asked, so the camera's EXIF, position included, is left out. */
function toJpeg(picture: Sharp, sidePx: number): Promise<Jpeg> {
  return picture
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

async function openUpright(bytes: Buffer): Promise<Sharp> {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  orRefuse(checkPhotoPixels(header));
  if (header.compression !== 'hevc') return sharp(bytes).autoOrient();
  const { data, width, height } = await decodeHeic(bytes);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function convert(path: string): Promise<{ full: Jpeg; thumbnail: Jpeg }> {
  const full = await toJpeg(await openUpright(await readFile(path)), fullSidePx);
  return { full, thumbnail: await toJpeg(sharp(full.data), thumbnailSidePx) };
}

export async function storePhoto(files: FileStore, path: string, name: string): Promise<Content> {
  const { full, thumbnail } = await inTurn(convert, path).catch(refuseAsDamaged('photo'));
  await files.write(name, full.data);
  await files.write(thumbnailName(name), thumbnail.data);
  const { size: sizeBytes, width, height } = full.info;
  return { kind: 'photo', contentType: 'image/jpeg', sizeBytes, durationS: null, width, height };
}
