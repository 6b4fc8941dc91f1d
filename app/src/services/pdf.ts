import type { ComponentType } from 'react';
import type { RemoteFile } from './api';

/** A failure has the HTTP status, or 0 when no answer came. */
export type PdfDownload = { uri: string } | { uri?: undefined; status: number };

/** The view fills its parent. */
export interface PdfViewProps {
  /** What `download` gave. */
  uri: string;
  /** A preview shows the first page whole. Otherwise the pages scroll and zoom. */
  preview: boolean;
  onLoad: (pageCount: number) => void;
  onPage?: (page: number) => void;
  onError: () => void;
}

export interface PdfService {
  /**
   * Gives a file only if it has this SHA-256, so what is read is what gets signed. The file goes
   * with the rest of the cache at sign-out. Never rejects.
   */
  download: (file: RemoteFile, sha256: string, signal: AbortSignal) => Promise<PdfDownload>;
  View: ComponentType<PdfViewProps>;
}
