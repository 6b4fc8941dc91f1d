import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import type { MediaServices, MediaViewProps, ViewSource } from '../../../../app/src/services/media';
import type { Handset } from '../../stand-ins/conditions';
import { browserCapture } from './capture';
import { browserFiles, keptScheme, readKept } from './kept-files';

async function download({ uri, headers }: ViewSource, handset: Handset): Promise<Blob | null> {
  if (uri.startsWith(keptScheme)) return readKept(uri.slice(keptScheme.length));
  if (handset.get().network === 'offline') return null;
  const response = await fetch(uri, { headers });
  return response.ok ? response.blob() : null;
}

/** A browser's image and video elements send no headers, so the file is fetched for them. */
function useDownload({ source, onError }: MediaViewProps, handset: Handset): string | undefined {
  const [address, setAddress] = useState<string>();
  const start = useEffectEvent(() => download(source, handset).catch(() => null));
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let [wanted, made] = [true, ''];
    void start().then((blob) => {
      if (!wanted) return;
      if (blob) setAddress((made = URL.createObjectURL(blob)));
      else fail();
    });
    return () => {
      wanted = false;
      URL.revokeObjectURL(made);
    };
  }, [source.uri]);
  return address;
}

function filling(preview: boolean): CSSProperties {
  const objectFit = preview ? 'cover' : 'contain';
  return { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit };
}

export function browserMedia(handset: Handset): MediaServices {
  return {
    capture: browserCapture,
    files: browserFiles,
    Photo: function Photo(view) {
      const src = useDownload(view, handset);
      const { preview, onLoad, onError } = view;
      return (
        src && (
          <img alt="" draggable={false} style={filling(preview)} {...{ src, onLoad, onError }} />
        )
      );
    },
    Video: function Video(view) {
      const src = useDownload(view, handset);
      const { preview, onLoad, onError } = view;
      return (
        src && (
          <video
            playsInline
            src={src}
            controls={!preview}
            autoPlay={!preview}
            onLoadedData={onLoad}
            onError={onError}
            style={filling(preview)}
          />
        )
      );
    },
  };
}
