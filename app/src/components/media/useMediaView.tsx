import { useState, type ReactElement } from 'react';
import { useStoreDispatch, useStoreValue } from '../../hooks';
import { callApi } from '../../redux/call-api';
import { selectOffline } from '../../redux/connection';
import { useServices } from '../../services';
import type { Viewable } from './viewable';

/** `thumbnail` and `poster` are cropped stills, small and large. `whole` is for the viewer. */
type Rendition = 'thumbnail' | 'poster' | 'whole';

interface MediaView {
  element: ReactElement | null;
  status: 'loading' | 'shown' | 'failed';
  offline: boolean;
  retry: () => void;
}

/** A photo or video view that loads afresh after a new sign-in, and on coming back online. */
export function useMediaView(item: Viewable, rendition: Rendition): MediaView {
  const { api, media } = useServices();
  const dispatch = useStoreDispatch();
  const local = 'name' in item;
  const signIn = useStoreValue((state) => state.session.turn);
  const offline = useStoreValue(selectOffline) && !local;
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<{ attempt: string; status: MediaView['status'] }>();
  const [wasOffline, setWasOffline] = useState(offline);

  const attempt = `${item.id} ${signIn} ${tries}`;
  const status = outcome?.attempt === attempt ? outcome.status : 'loading';
  const retry = (): void => setTries(tries + 1);
  if (offline !== wasOffline) {
    setWasOffline(offline);
    if (!offline && status === 'failed') retry();
  }

  function onError(): void {
    setOutcome({ attempt, status: 'failed' });
    // A native view gives no HTTP status. This call finds an ended sign-in or a lost connection.
    if (!local) void dispatch(callApi('getMe', {}));
  }

  const Native = item.kind === 'photo' ? media.Photo : media.Video;
  const size = item.kind === 'photo' && rendition === 'thumbnail' ? 'thumb' : undefined;
  const source = local
    ? { uri: media.files.uriOf(item.name) }
    : api.locate('getMedia', { id: item.id, size });
  const element =
    status === 'failed' ? null : (
      <Native
        key={attempt}
        source={source}
        preview={rendition !== 'whole'}
        onLoad={() => setOutcome({ attempt, status: 'shown' })}
        onError={onError}
      />
    );
  return { element, status, offline, retry };
}
