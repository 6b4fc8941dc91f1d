import type { HandsetLimits } from '@sitehand/core';

/** Who is to sign what. */
export interface SignatureOrder {
  phone: string;
  /** The serialNumber that the subject of this person's certificate has. */
  signerSerial: string;
  signedText: string;
}

/** What a provider needs to ask after an order. It is stored, so any process can carry on. */
export interface Ticket {
  providerTxnId: string;
  /** Who took the order, where the provider passes orders on to other operators. */
  takenBy?: Record<string, string>;
}

export type Outcome = {
  providerTxnId?: string;
  operatorCode?: string;
  /** What the operator said, for IT, without any secret. */
  operatorReply?: string;
} & (
  | { result: 'signed'; signatureBlob: string; certificates: string[] }
  | { result: 'rejected' | 'failed' | 'timeout'; reason: string }
);

export type ProviderAnswer = { result: 'pending'; ticket: Ticket } | Outcome;

/**
 * A mobile-signature service. It answers `signed` only for a signature that it has verified to be
 * this person's, over this very text. A call that gets no usable reply throws.
 */
export interface SignatureProvider {
  handset: HandsetLimits;
  pollMs: number;
  /** Makes the person's handset prompt. Called once at most for an order. */
  send: (order: SignatureOrder, signal: AbortSignal) => Promise<ProviderAnswer>;
  ask: (order: SignatureOrder, ticket: Ticket, signal: AbortSignal) => Promise<ProviderAnswer>;
}
