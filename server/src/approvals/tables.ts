import {
  documentKinds,
  documentStatuses,
  signatureResults,
  type DocumentDetail,
} from '@sitehand/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../db/columns.ts';
import { users } from '../directory/tables.ts';
import type { Ticket } from './signature-provider.ts';

export const documentKind = pgEnum('document_kind', documentKinds);
export const documentStatus = pgEnum('document_status', documentStatuses);
export const signatureResult = pgEnum('signature_result', signatureResults);

export const documents = pgTable(
  'documents',
  {
    ...idColumn,
    kind: documentKind().notNull(),
    title: text().notNull(),
    details: jsonb().$type<DocumentDetail[]>().notNull().default([]),
    sha256: text().notNull(),
    sizeBytes: integer().notNull(),
    submittedBy: uuid()
      .notNull()
      .references(() => users.id),
    approverIds: uuid().array().notNull(),
    status: documentStatus().notNull().default('pending'),
    createdAt: instant().notNull(),
    expiresAt: instant(),
  },
  (table) => [
    index('documents_that_can_expire')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);

/** Each approver's two lists, so that neither they nor Home's count search everyone's history. */
export const approvalListings = pgTable(
  'approval_listings',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    approverId: uuid()
      .notNull()
      .references(() => users.id),
    waiting: boolean().notNull().default(true),
    /** Drawn anew when the row stops waiting, which puts the latest decision first. */
    seq: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.approverId] }),
    index().on(table.approverId, table.waiting, table.seq),
  ],
);

/** Attempts under way. One transaction deletes the row and writes its record. */
export const signingAttempts = pgTable('signing_attempts', {
  txn: uuid().primaryKey(),
  documentId: uuid()
    .notNull()
    .references(() => documents.id),
  // A handset shows one prompt at a time, and a second one would cancel the first.
  approverId: uuid()
    .notNull()
    .unique('one_attempt_a_person')
    .references(() => users.id),
  phone: text().notNull(),
  signerSerial: text().notNull(),
  signedText: text().notNull(),
  startedAt: instant().notNull(),
  expiresAt: instant().notNull(),
  /** When the provider is next called. The process that calls it first moves this on. */
  callAt: instant().notNull(),
  calls: integer().notNull().default(0),
  ticket: jsonb().$type<Ticket>(),
});

export const signatureRecords = pgTable(
  'signature_records',
  {
    ...idColumn,
    seq: integer().generatedAlwaysAsIdentity(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    approverId: uuid()
      .notNull()
      .references(() => users.id),
    result: signatureResult().notNull(),
    reason: text(),
    at: instant().notNull(),
    // The rest is an attempt's, and null for Reject.
    txn: uuid().unique('one_record_an_attempt'),
    startedAt: instant(),
    phone: text(),
    signerSerial: text(),
    signedText: text(),
    providerTxnId: text(),
    operatorCode: text(),
    operatorReply: text(),
    signatureBlob: text(),
    certificates: text().array(),
  },
  (table) => [
    index().on(table.documentId, table.seq),
    uniqueIndex('one_signature_an_approver')
      .on(table.documentId, table.approverId)
      .where(sql`${table.result} = 'signed'`),
    check(
      'signed_with_a_signature',
      sql`(${table.result} = 'signed') = (${table.signatureBlob} is not null)`,
    ),
  ],
);

export type DocumentRow = typeof documents.$inferSelect;
export type AttemptRow = typeof signingAttempts.$inferSelect;
