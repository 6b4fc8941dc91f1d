import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type {
  MediaServices,
  MediaViewProps,
  PickProblem,
  ViewSource,
} from '../../../app/src/services/media';

interface PretendFile {
  sizeBytes?: number;
  seconds?: number;
  compressedBytes?: number;
}

/** A camera, a disk and views in memory. Unless told otherwise, a pick gives one small file. */
export function standInMedia() {
  const temporary = new Map<string, PretendFile>();
  const kept = new Set<string>();
  const picks: (PretendFile[] | PickProblem)[] = [];
  let count = 0;

  function create(file: PretendFile) {
    temporary.set(`temp:${++count}`, { sizeBytes: 90_000, seconds: 40, ...file });
    return `temp:${count}`;
  }

  function MediaView({ source, preview, onLoad, onError }: MediaViewProps) {
    const load = useEffectEvent(() => (media.canLoad(source) ? onLoad() : onError()));
    useEffect(() => load(), []);
    return <View testID={preview ? 'media-preview' : 'media-whole'} {...{ source }} />;
  }

  const services: MediaServices = {
    capture: {
      async pick() {
        const next = picks.shift() ?? [{}];
        return Array.isArray(next) ? { uris: next.map(create) } : { uris: [], problem: next };
      },
      sizeOf: async (uri) => temporary.get(uri).sizeBytes,
      secondsOf: async (uri) => temporary.get(uri).seconds,
      async compressVideo(uri, { onProgress }) {
        onProgress(0.5);
        await new Promise((resolve) => setTimeout(resolve, media.compressionMs));
        return create({ sizeBytes: temporary.get(uri).compressedBytes ?? 90_000 });
      },
      release: async (uri) => void temporary.delete(uri),
      openSettings: jest.fn(),
    },
    files: {
      keep: async (_uri, name) => void kept.add(name),
      uriOf: (name) => `kept:${name}`,
      partOf: async (name) => (kept.has(name) ? { name } : null),
      remove: async (name) => void kept.delete(name),
      clearCache: jest.fn(),
    },
    Photo: MediaView,
    Video: MediaView,
  };

  const media = {
    ...{ services, temporary, kept },
    compressionMs: 100,
    canLoad: (() => true) as (source: ViewSource) => boolean,
    pickNext: (next: PretendFile[] | PickProblem) => void picks.push(next),
  };
  return media;
}
