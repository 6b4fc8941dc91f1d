import type { DocumentSummary } from '@sitehand/core';
import { useEffect, useState } from 'react';
import { useStoreDispatch, useStoreValue } from '../../hooks';
import { callApi } from '../../redux/call-api';
import { selectOffline } from '../../redux/connection';
import { useServices } from '../../services';

interface PdfState {
  uri?: string;
  pageCount?: number;
  problem?: 'unreachable' | 'altered' | 'unreadable';
}

export interface Pdf extends PdfState {
  onLoad: (pageCount: number) => void;
  onError: () => void;
  retry: () => void;
}

/** A document's PDF on the phone. A failed download is repeated after a sign-in or an outage. */
export function usePdf({ id, sha256 }: DocumentSummary): Pdf {
  const { api, pdf } = useServices();
  const dispatch = useStoreDispatch();
  const connected = useStoreValue(
    (state) => state.session.status === 'active' && !selectOffline(state),
  );
  const [state, setState] = useState<PdfState>({});
  const [tries, setTries] = useState(0);
  const [wasConnected, setWasConnected] = useState(connected);

  function retry(): void {
    setState({});
    setTries(tries + 1);
  }
  if (connected !== wasConnected) {
    setWasConnected(connected);
    if (connected && !state.uri) retry();
  }

  useEffect(() => {
    const closing = new AbortController();
    const file = api.locate('getDocumentFile', { id });
    void pdf.download(file, sha256, closing.signal).then((download) => {
      if (closing.signal.aborted) return;
      if (download.uri !== undefined) return setState(download);
      setState({ problem: download.status === 409 ? 'altered' : 'unreachable' });
      // The download went past the API client, which is what notices an ended sign-in.
      if (download.status === 401) void dispatch(callApi('getMe', {}));
    });
    return () => closing.abort();
  }, [api, dispatch, id, pdf, sha256, tries]);

  return {
    ...state,
    onLoad: (pageCount) => setState((loaded) => ({ ...loaded, pageCount })),
    onError: () => setState({ problem: 'unreadable' }),
    retry,
  };
}
