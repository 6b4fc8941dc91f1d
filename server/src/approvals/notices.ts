import {
  excerpt,
  unsignedApprovers,
  type AlertText,
  type Notice,
  type Person,
} from '@sitehand/core';
import type { LockedDocument } from './documents.ts';

export function documentNotices(
  documentId: string,
  userIds: string[],
  { title, body }: AlertText,
  actorId?: string,
): Notice[] {
  return userIds.map((userId) => ({
    userId,
    kind: 'approval',
    title,
    body,
    targetType: 'document',
    targetId: documentId,
    read: userId === actorId,
  }));
}

export function submittedAlert(title: string, submitter: Person): AlertText {
  return { title: 'Document to sign', body: `${excerpt(title)}, from ${submitter.fullName}` };
}

function endNotices(document: LockedDocument, text: AlertText, actorId?: string): Notice[] {
  const waiting = unsignedApprovers(document).filter((id) => id !== actorId);
  return documentNotices(document.id, [document.submittedBy, ...waiting], text, actorId);
}

export function signedNotices(document: LockedDocument, by: Person): Notice[] {
  return endNotices(document, { title: 'Document signed', body: excerpt(document.title) }, by.id);
}

/** The reason stays out: an alert can be read on a locked phone. */
export function rejectedNotices(document: LockedDocument, by: Person): Notice[] {
  const body = `${by.fullName} rejected ${excerpt(document.title)}`;
  return endNotices(document, { title: 'Document rejected', body }, by.id);
}

export function expiredNotices(document: LockedDocument): Notice[] {
  const body = `${excerpt(document.title)} was not signed in time`;
  return endNotices(document, { title: 'Document expired', body });
}
