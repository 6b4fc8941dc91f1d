import {
  documentStatusAt,
  type ApprovalDocument,
  type DocumentEvidence,
  type DocumentSummary,
} from '@sitehand/core';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { inOneSnapshot } from '../db/transactions.ts';
import { personColumns, units, users } from '../directory/tables.ts';
import type { Sendable } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { pendingAttempt } from './attempts.ts';
import { visibleTo } from './documents.ts';
import { documents, signatureRecords, signingAttempts, type DocumentRow } from './tables.ts';

type Summary = DocumentRow & Pick<DocumentSummary, 'fileUrl' | 'submitter' | 'signedIds'>;

/** In the order of the ids. */
export async function summariesOf(db: Queryable, ids: string[], now: Date): Promise<Summary[]> {
  const rows = await db
    .select({
      ...getTableColumns(documents),
      submitter: { ...personColumns, unitName: units.name },
      signedIds: sql<string[]>`array(
        select approver_id from ${signatureRecords}
        where document_id = ${documents.id} and result = 'signed' order by seq)`,
    })
    .from(documents)
    .innerJoin(users, eq(users.id, documents.submittedBy))
    .innerJoin(units, eq(units.id, users.unitId))
    .where(inArray(documents.id, ids));
  return rows
    .map((row) => ({
      ...row,
      status: documentStatusAt(row, now),
      fileUrl: `/documents/${row.id}/file`,
    }))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

const recordFields = {
  id: signatureRecords.id,
  documentId: signatureRecords.documentId,
  approverId: signatureRecords.approverId,
  approverName: users.fullName,
  txn: signatureRecords.txn,
  result: signatureRecords.result,
  reason: signatureRecords.reason,
  providerTxnId: signatureRecords.providerTxnId,
  at: signatureRecords.at,
};

export function readDocument(
  { db, clock }: Parts,
  readerId: string,
  id: string,
): Promise<Sendable<ApprovalDocument>> {
  return inOneSnapshot(db, async (tx) => {
    const now = clock.now();
    const document = visibleTo(readerId, (await summariesOf(tx, [id], now))[0]);
    const approvers = await tx
      .select(personColumns)
      .from(users)
      .where(inArray(users.id, document.approverIds))
      .orderBy(sql`array_position(${sql.param(document.approverIds)}::uuid[], ${users.id})`);
    const signatures = await tx
      .select(recordFields)
      .from(signatureRecords)
      .innerJoin(users, eq(users.id, signatureRecords.approverId))
      .where(eq(signatureRecords.documentId, id))
      .orderBy(signatureRecords.seq);
    const [attempt] = await tx
      .select()
      .from(signingAttempts)
      .where(and(eq(signingAttempts.approverId, readerId), eq(signingAttempts.documentId, id)));
    return {
      ...document,
      approvers,
      signatures,
      attempt: attempt ? pendingAttempt(attempt, now) : null,
    };
  });
}

const assurances = {
  checked: [
    "The signature is over signedText, which holds the PDF's SHA-256 and the start of txn",
    'It uses SHA-256 or stronger',
    'Its certificate chains to an authority that the server trusts, and was valid at `at`',
    "The serialNumber of the certificate's subject is the approver's signerSerial",
    'It arrived in time, and the stored PDF still had its SHA-256',
  ],
  revocation: "Not checked by Sitehand: revocation is the operator's verdict, in operatorCode",
};

export function readEvidence(
  { db, clock }: Parts,
  readerId: string,
  id: string,
): Promise<Sendable<DocumentEvidence>> {
  return inOneSnapshot(db, async (tx) => {
    const [summary] = await summariesOf(tx, [id], clock.now());
    const { details, ...document } = visibleTo(readerId, summary);
    const { result, startedAt, signedText, operatorCode, signatureBlob } = signatureRecords;
    const signatures = await tx
      .select({
        ...{ ...recordFields, startedAt, signedText, operatorCode, signatureBlob },
        // It may be a national id, so it is given only where a certificate already shows it.
        signerSerial: sql<string | null>`
          case when ${result} = 'signed' then ${signatureRecords.signerSerial} end`,
        certificates: sql<string[]>`coalesce(${signatureRecords.certificates}, '{}')`,
      })
      .from(signatureRecords)
      .innerJoin(users, eq(users.id, signatureRecords.approverId))
      .where(eq(signatureRecords.documentId, id))
      .orderBy(signatureRecords.seq);
    return { document, signatures, ...assurances };
  });
}
