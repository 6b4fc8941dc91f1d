import { useEffect, useEffectEvent } from 'react';
import type { PdfService, PdfViewProps } from '../../../app/src/services/pdf';

function ThreePages({ onLoad }: PdfViewProps) {
  const loaded = useEffectEvent(() => onLoad(3));
  useEffect(() => loaded(), []);
  return null;
}

export function standInPdf(): PdfService {
  return { download: jest.fn(async () => ({ uri: 'file:///cache/a.pdf' })), View: ThreePages };
}
