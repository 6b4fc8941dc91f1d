import { contract, documentStatusAt, type ApprovalDocument } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Loaded,
  NoteSheet,
  Page,
  PageHeader,
  PageScroll,
  StatusBadge,
  Typography,
} from '../../components';
import { useFacilityTime, useNow, useRead, type Read } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { DecisionBar } from './DecisionBar';
import { Details, FileFacts } from './DocumentFacts';
import { History } from './History';
import { statusBadge, statusLooks } from './looks';
import { PdfPreview, previewHeight } from './PdfPreview';
import { PdfReader } from './PdfReader';
import { Signers } from './Signers';
import { SignSheet } from './SignSheet';
import { StatusCallout } from './StatusCallout';
import { useDecision } from './useDecision';
import { usePdf } from './usePdf';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation('approvals');
  const read = useRead('getDocument', { id: route.params.id });
  const now = new Date(useNow());
  const document = read.data && { ...read.data, status: documentStatusAt(read.data, now) };
  return (
    <Page>
      <PageHeader title={t(`kinds.${document?.kind ?? 'document'}`)}>
        {document && <StatusBadge {...statusBadge(document.status)} />}
      </PageHeader>
      {document ? (
        <DocumentBody key={document.id} document={document} read={read} />
      ) : (
        <PageScroll read={read}>
          <Loaded read={read} skeleton={[44, previewHeight, 89, 121]}>
            {() => null}
          </Loaded>
        </PageScroll>
      )}
    </Page>
  );
}

interface DocumentBodyProps {
  document: ApprovalDocument;
  read: Read<ApprovalDocument> & { show: (document: ApprovalDocument) => void };
}

function DocumentBody({ document, read }: DocumentBodyProps): ReactElement {
  const { t } = useTranslation('approvals');
  const { title, kind, submitter, createdAt, details } = document;
  const [time, pdf] = [useFacilityTime(), usePdf(document)];
  const decision = useDecision(document, read.show);
  const { cover, setCover, attempt, mayDecide } = decision;
  const uncover = (): void => setCover(undefined);

  return (
    <>
      <PageScroll read={read}>
        <Column>
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography variant="label" color="soft">
            {t('sentBy', { name: submitter.fullName, when: time.dayAndTime(createdAt) })}
          </Typography>
        </Column>
        <StatusCallout document={document} />
        {details.length > 0 && <Details details={details} />}
        <PdfPreview pdf={pdf} onOpen={() => setCover('pdf')} />
        <FileFacts document={document} pageCount={pdf.pageCount} />
        <Signers document={document} />
        <History document={document} />
      </PageScroll>
      {mayDecide && <DecisionBar {...decision} />}

      {cover === 'pdf' && <PdfReader title={title} pdf={pdf} onClose={uncover} />}
      {attempt && (
        <SignSheet
          visible={cover === 'sign'}
          onClose={uncover}
          document={document}
          attempt={attempt}
          busy={decision.starting}
          onSignAgain={mayDecide ? decision.sign : undefined}
        />
      )}
      <NoteSheet
        visible={cover === 'reject' && mayDecide}
        onClose={uncover}
        title={t(`reject.${kind}`)}
        subtitle={title}
        field={{ label: t('reject.reason'), hint: t('reject.hint', { name: submitter.fullName }) }}
        schema={contract.rejectDocument.input.shape.reason}
        button={{
          label: t(`reject.${kind}`),
          glyph: statusLooks.rejected.glyph,
          variant: 'danger',
        }}
        onSend={decision.reject}
      />
    </>
  );
}
