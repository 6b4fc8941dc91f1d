import { lazy, Suspense } from 'react';
import type { PdfService } from '../../../../app/src/services/pdf';
import type { Handset } from '../../stand-ins/conditions';

// pdf.js is large, and most visits open no document.
const Pages = lazy(() => import('./Pages'));

async function sha256Of(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A download lives in memory until its screen closes, so sign-out has nothing to clear. */
export function browserPdf(handset: Handset): PdfService {
  return {
    async download({ uri, headers }, sha256, signal) {
      if (handset.get().network === 'offline') return { status: 0 };
      try {
        const response = await fetch(uri, { headers, signal });
        const blob = await response.blob();
        if ((await sha256Of(blob)) !== sha256) return { status: response.status };
        const address = URL.createObjectURL(blob);
        signal.addEventListener('abort', () => URL.revokeObjectURL(address));
        return { uri: address };
      } catch {
        return { status: 0 };
      }
    },
    View: (view) => (
      <Suspense>
        <Pages {...view} />
      </Suspense>
    ),
  };
}
