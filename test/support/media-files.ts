import { readFileSync } from 'node:fs';
import { bytesPerMb } from '@sitehand/core';
import {
  BlobSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type MetadataTags,
  type OutputFormat,
} from 'mediabunny';
import sharp from 'sharp';
import { demoFile } from '../../dev/demo/media.ts';

interface ClipOptions {
  format?: OutputFormat;
  tags?: MetadataTags;
}

async function h264Frame() {
  const demo = new Input({ source: new BlobSource(demoFile('dripping-pipe.mp4')), formats: [MP4] });
  const track = await demo.getPrimaryVideoTrack();
  const { data } = await new EncodedPacketSink(track).getFirstPacket();
  return { codec: 'avc' as const, data, decoderConfig: await track.getDecoderConfig() };
}

/** A WebP picture is a VP8 frame behind a header of 20 bytes. */
async function vp8Frame() {
  const data = (await plainPicture(960, 540).webp().toBuffer()).subarray(20);
  return {
    codec: 'vp8' as const,
    data,
    decoderConfig: { codec: 'vp8', codedWidth: 960, codedHeight: 540 },
  };
}

/** A clip that plays, with one frame a second. By default an MP4 whose index comes first. */
export async function clipOf(
  seconds: number,
  { format = new Mp4OutputFormat({ fastStart: 'in-memory' }), tags = {} }: ClipOptions = {},
) {
  const { codec, data, decoderConfig } = await (format.mimeType === 'video/webm'
    ? vp8Frame()
    : h264Frame());
  const output = new Output({ format, target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(frames);
  output.setMetadataTags(tags);
  await output.start();
  for (let at = 0; at < seconds; at++) {
    await frames.add(new EncodedPacket(data, 'key', at, Math.min(1, seconds - at)), {
      decoderConfig,
    });
  }
  await output.finalize();
  return new Blob([output.target.buffer]);
}

/** Fills a JPEG or an MP4 up to a size, with a box that readers of either skip. */
export function paddedTo(mb: number, file: Blob) {
  const filler = Buffer.alloc(Math.round(mb * bytesPerMb) - file.size);
  filler.writeUInt32BE(filler.length);
  filler.write('free', 4);
  return new Blob([file, filler]);
}

export function plainPicture(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** The demo's bucket as a phone would save it: 12 megapixels, upright, with a position in its EXIF. */
export const heicPhoto = () => new Blob([readFileSync(new URL('bucket.heic', import.meta.url))]);
