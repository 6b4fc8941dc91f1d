import type { Routes } from '../http/handler.ts';
import { beginAttempt, readAttempt } from './attempts.ts';
import { rejectDocument, type ApprovalParts } from './decide.ts';
import { findDocument, visibleTo } from './documents.ts';
import { listDocuments } from './lists.ts';
import { pdfName, requireIntactPdf } from './pdf-file.ts';
import { readDocument, readEvidence } from './reading.ts';
import { submitUpload } from './submit.ts';

export function approvalRoutes(parts: ApprovalParts): Routes<'approvals'> {
  return {
    async submitDocument({ actor, input, upload }) {
      const { id, isNew } = await submitUpload(parts, actor, input, upload);
      return { record: await readDocument(parts, actor.id, id), isNew };
    },
    listDocuments: ({ actor, input }) => listDocuments(parts, actor.id, input),
    getDocument: ({ actor, input }) => readDocument(parts, actor.id, input.id),
    async getDocumentFile({ actor, input }) {
      const document = visibleTo(actor.id, await findDocument(parts.db, input.id));
      // Nobody is shown one PDF and then asked to sign the hash of another.
      await requireIntactPdf(parts.files, document);
      return { name: pdfName(document), contentType: 'application/pdf' };
    },
    getDocumentEvidence: ({ actor, input }) => readEvidence(parts, actor.id, input.id),
    signDocument: ({ actor, input }) => beginAttempt(parts, actor.id, input.id),
    async rejectDocument({ actor, input }) {
      await rejectDocument(parts, actor, input.id, input.reason);
      return readDocument(parts, actor.id, input.id);
    },
    getSignature: ({ actor, input }) => readAttempt(parts, actor.id, input.txn),
  };
}
