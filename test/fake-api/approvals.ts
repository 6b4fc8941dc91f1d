import {
  mayDecideDocument,
  signingLimitS,
  unsignedApprovers,
  type ApprovalDocument,
  type SignatureResult,
  type SigningAttempt,
} from '@sitehand/core';
import { newId, onePage, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';

export function fakeApprovals(directory: FakeDirectory) {
  /** Both newest first. */
  const documents: ApprovalDocument[] = [];
  const attempts: SigningAttempt[] = [];

  const ruling = (document: ApprovalDocument) =>
    mayDecideDocument(document, directory.me.id, new Date());
  const waiting = () => documents.filter((document) => ruling(document).ok);

  function add(changes: Partial<ApprovalDocument> = {}) {
    const id = changes.id ?? newId();
    const submitter = { id: newId(), fullName: 'Robin Hale', unitName: 'Procurement' };
    const { approvers = [directory.me] } = changes;
    documents.unshift({
      ...{ id, submitter, approvers, submittedBy: submitter.id },
      kind: 'document',
      title: 'Boiler service contract',
      status: 'pending',
      fileUrl: `/documents/${id}/file`,
      sha256: '9f2c41ab'.repeat(8),
      sizeBytes: 421_888,
      approverIds: approvers.map((approver) => approver.id),
      createdAt: new Date().toISOString(),
      ...{ signedIds: [], details: [], signatures: [], expiresAt: null, attempt: null },
      ...changes,
    });
    return documents[0];
  }

  function find(id: string) {
    const document = documents.find((each) => each.id === id);
    if (!document) throw { status: 404, code: 'not_found', message: 'Document not found' };
    return document;
  }

  function findUndecided(id: string) {
    const verdict = ruling(find(id));
    if (!verdict.ok) throw verdict;
    return find(id);
  }

  function record(document: ApprovalDocument, { txn, result, reason }) {
    const { id: approverId, fullName: approverName } = directory.me;
    document.attempt = null;
    document.signatures.push({
      ...{ id: newId(), documentId: document.id, approverId, approverName, txn, result, reason },
      providerTxnId: null,
      at: new Date().toISOString(),
    });
  }

  /** Ends the newest attempt, as the operator's answer or the server's clock would. */
  function endAttempt(result: SignatureResult, reason: string | null = null) {
    const document = find(attempts[0].documentId);
    record(document, Object.assign(attempts[0], { result, reason, expiresInS: 0 }));
    if (result === 'signed') document.signedIds.push(directory.me.id);
    if (unsignedApprovers(document).length === 0) document.status = 'signed';
  }

  const routes: FakeRoutes = {
    listDocuments({ status }) {
      const count = (kind: string) => waiting().filter((each) => each.kind === kind).length;
      return {
        ...onePage(documents.filter((each) => ruling(each).ok === (status === 'pending'))),
        waiting: { document: count('document'), leave: count('leave') },
      };
    },
    submitDocument: ({ title }) => add({ title }),
    getDocument: ({ id }) => find(id),
    getDocumentEvidence: ({ id }) => ({
      document: find(id),
      signatures: [],
      checked: [],
      revocation: 'Not checked',
    }),
    signDocument({ id }) {
      const document = findUndecided(id);
      if (document.attempt) return document.attempt;
      attempts.unshift({
        ...{ txn: newId(), documentId: id, result: 'pending', reason: null, phoneEnding: '0417' },
        expiresAt: new Date(Date.now() + signingLimitS * 1000).toISOString(),
        expiresInS: signingLimitS,
      });
      return (document.attempt = attempts[0]);
    },
    rejectDocument({ id, reason }) {
      const document = findUndecided(id);
      record(document, { txn: null, result: 'rejected', reason });
      return Object.assign(document, { status: 'rejected' });
    },
    getSignature: ({ txn }) => attempts.find((attempt) => attempt.txn === txn),
  };

  const home = () => ({
    pendingApprovals:
      documents.length > 0 || directory.me.roles.includes('approver') ? waiting().length : null,
  });
  return { documents, attempts, add, endAttempt, routes, home };
}
