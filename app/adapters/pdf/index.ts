import type { PdfService } from '../../src/services/pdf';
import { download } from './download';
import { PdfView } from './PdfView';

export const pdf: PdfService = { download, View: PdfView };
