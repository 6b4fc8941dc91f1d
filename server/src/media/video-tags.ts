import { open, type FileHandle } from 'node:fs/promises';

/** MP4 and MOV files are nested boxes, each headed by its size and its type. */
interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const tagBoxes = ['udta', 'meta'];
const maxSiblings = 1000;

async function* boxesIn(file: FileHandle, from: number, to: number): AsyncGenerator<Box> {
  const header = Buffer.alloc(16);
  for (let start = from, count = 0; start + 8 <= to; count++) {
    await file.read(header, 0, header.length, start);
    // A size of 1 is followed by the real one, and 0 means all the rest.
    const stated = header.readUInt32BE(0);
    const size = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || to - start;
    const [contentStart, end] = [start + (stated === 1 ? 16 : 8), start + size];
    if (end < contentStart || end > to || count > maxSiblings) throw new Error('Broken box');
    yield { type: header.toString('latin1', 4, 8), start, contentStart, end };
    start = end;
  }
}

/**
 * Blanks the tags in which a phone notes where it filmed. They become filler of the same size, so
 * no offset in the file moves.
 */
export async function blankVideoTags(path: string): Promise<void> {
  const file = await open(path, 'r+');
  try {
    for await (const top of boxesIn(file, 0, (await file.stat()).size)) {
      if (top.type !== 'moov') continue;
      for await (const { type, start, contentStart, end } of boxesIn(
        file,
        top.contentStart,
        top.end,
      )) {
        if (!tagBoxes.includes(type)) continue;
        await file.write('free', start + 4);
        await file.write(Buffer.alloc(end - contentStart), 0, end - contentStart, contentStart);
      }
      return;
    }
  } finally {
    await file.close();
  }
}
