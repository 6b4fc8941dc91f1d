import { documentKinds, type DocumentKind, type DocumentSummary } from '@sitehand/core';
import { useState } from 'react';
import { usePagedRead, type Read } from '../../hooks';

export const approvalLists = ['pending', 'decided'] as const;
type ApprovalList = (typeof approvalLists)[number];

interface Line {
  document: DocumentSummary;
  /** Set on the first of each kind among those that wait: how many of that kind do. */
  groupOf?: number;
}

interface Approvals {
  list: ApprovalList;
  setList: (list: ApprovalList) => void;
  read: Read<unknown>;
  lines: Line[] | undefined;
}

function grouped(documents: DocumentSummary[], waiting: Record<DocumentKind, number>): Line[] {
  return documentKinds.flatMap((kind) =>
    documents
      .filter((document) => document.kind === kind)
      .map((document, index) => ({ document, groupOf: index === 0 ? waiting[kind] : undefined })),
  );
}

export function useApprovals(): Approvals {
  const [list, setList] = useState<ApprovalList>('pending');
  const read = usePagedRead('listDocuments', { status: list }, { all: list === 'pending' });
  const { data } = read;
  const lines =
    list === 'pending'
      ? data && grouped(data.items, data.waiting)
      : data?.items.map((document) => ({ document }));
  return { list, setList, read, lines };
}
