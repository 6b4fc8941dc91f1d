import { z } from 'zod';
import {
  byId,
  idSchema,
  instantSchema,
  maxNoteLength,
  maxTitleLength,
  nothing,
  pagedSchema,
  paging,
  personSchema,
  typedText,
} from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';

export const documentKinds = ['document', 'leave'] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const documentStatuses = ['pending', 'signed', 'rejected', 'expired'] as const;
export type DocumentStatus = (typeof documentStatuses)[number];

export const signatureResults = ['signed', 'rejected', 'failed', 'timeout'] as const;
export type SignatureResult = (typeof signatureResults)[number];

export const signingLimitS = 120;
const maxApprovers = 20;

const documentDetailSchema = z.object({ label: z.string(), value: z.string() });
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

const signatureRecordSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  approverId: idSchema,
  approverName: z.string(),
  txn: idSchema.nullable().describe('The attempt that this record ends; null for Reject'),
  result: z.enum(signatureResults),
  reason: z.string().nullable(),
  providerTxnId: z.string().nullable(),
  at: instantSchema,
});
export type SignatureRecord = z.infer<typeof signatureRecordSchema>;

const signingAttemptSchema = z.object({
  txn: idSchema,
  documentId: idSchema,
  result: z.enum(['pending', ...signatureResults]),
  reason: z.string().nullable(),
  expiresAt: instantSchema,
  expiresInS: z.int(),
  phoneEnding: z.string().describe('The last digits of the number that was asked to sign'),
});
export type SigningAttempt = z.infer<typeof signingAttemptSchema>;

const documentSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(documentKinds),
  title: z.string(),
  status: z.enum(documentStatuses),
  fileUrl: z.string(),
  sha256: z.string(),
  sizeBytes: z.int(),
  submittedBy: idSchema,
  submitter: personSchema.extend({ unitName: z.string() }),
  approverIds: z.array(idSchema),
  signedIds: z.array(idSchema).describe('The approvers who have signed'),
  createdAt: instantSchema,
  expiresAt: instantSchema.nullable(),
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

const approvalDocumentSchema = documentSummarySchema.extend({
  details: z.array(documentDetailSchema).describe("The PDF's main facts, to be read as text"),
  approvers: z.array(personSchema),
  signatures: z.array(signatureRecordSchema).describe('Every attempt and rejection, oldest first'),
  attempt: signingAttemptSchema.nullable().describe("The caller's attempt that is under way"),
});
export type ApprovalDocument = z.infer<typeof approvalDocumentSchema>;

const documentEvidenceSchema = z.object({
  document: documentSummarySchema,
  signatures: z.array(
    signatureRecordSchema.extend({
      startedAt: instantSchema.nullable(),
      signedText: z.string().nullable().describe('What the person was asked to sign, as UTF-8'),
      operatorCode: z.string().nullable(),
      signatureBlob: z.string().nullable().describe('The verified signature: CMS in base64'),
      signerSerial: z.string().nullable(),
      certificates: z.array(z.string()).describe("PEM, from the signer's to the trusted one"),
    }),
  ),
  checked: z.array(z.string()).describe('What held for each signed record when it was written'),
  revocation: z.string(),
});
export type DocumentEvidence = z.infer<typeof documentEvidenceSchema>;

// A multipart field that is sent once arrives as text, and as a list when it is repeated.
const approverIdsSchema = z
  .union([idSchema, z.array(idSchema)], "Give each approver's id in a field named approverIds")
  .transform((ids) => [...new Set([ids].flat())])
  .refine(
    (ids) => ids.length >= 1 && ids.length <= maxApprovers,
    `A document has 1 to ${maxApprovers} approvers`,
  );

export const approvalsContract = {
  submitDocument: {
    method: 'POST',
    path: '/documents',
    summary: 'Send a PDF for approval',
    access: ['supervisor', 'approver'],
    input: z.object({
      id: idSchema.optional(),
      title: typedText('Title', maxTitleLength),
      approverIds: approverIdsSchema,
      expiresAt: z.iso
        .datetime({ offset: true, error: 'Give expiresAt like 2030-01-31T17:00:00Z' })
        .refine((instant) => instant < '2100', 'The year must be before 2100')
        .optional(),
    }),
    output: approvalDocumentSchema,
    answer: 'created',
    upload: { maxMb: 25 },
  },
  listDocuments: {
    method: 'GET',
    path: '/documents',
    summary: 'Documents that name me as an approver, the latest change first',
    access: 'signedIn',
    input: paging().extend({
      status: z
        .enum([...documentStatuses, 'decided'])
        .default('pending')
        .describe('`pending` waits for me, `decided` no longer does; the others narrow `decided`'),
    }),
    output: pagedSchema(documentSummarySchema).extend({
      waiting: z.record(z.enum(documentKinds), z.int()).describe('How many wait for me, by kind'),
    }),
  },
  getDocument: {
    method: 'GET',
    path: '/documents/:id',
    summary: 'A document with its approvers and every attempt',
    access: 'signedIn',
    input: byId,
    output: approvalDocumentSchema,
  },
  getDocumentFile: {
    method: 'GET',
    path: '/documents/:id/file',
    summary: 'The PDF',
    access: 'signedIn',
    input: byId,
    output: nothing,
    answer: 'file',
  },
  getDocumentEvidence: {
    method: 'GET',
    path: '/documents/:id/evidence',
    summary: 'What an auditor needs to check the signatures against the PDF',
    access: 'signedIn',
    input: byId,
    output: documentEvidenceSchema,
  },
  signDocument: {
    method: 'POST',
    path: '/documents/:id/sign',
    summary: 'Ask for my mobile signature. Sent again meanwhile, it gives the same attempt',
    access: 'signedIn',
    input: byId,
    output: signingAttemptSchema,
    answer: 'accepted',
  },
  rejectDocument: {
    method: 'POST',
    path: '/documents/:id/reject',
    summary: 'Reject a document that waits for me',
    access: 'signedIn',
    input: byId.extend({ reason: typedText('Reason', maxNoteLength) }),
    output: approvalDocumentSchema,
  },
  getSignature: {
    method: 'GET',
    path: '/signatures/:txn',
    summary: 'How my attempt stands',
    access: 'signedIn',
    input: z.object({ txn: idSchema }),
    output: signingAttemptSchema,
  },
} as const satisfies AreaContract;
