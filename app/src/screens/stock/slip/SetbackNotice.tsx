import type { Shortage, Slip } from '@sitehand/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Row, Section, SectionTitle, Typography } from '../../../components';
import { mayHaveLanded } from '../../../utils/failures';
import { useQuantities } from '../useQuantities';
import { LineList } from './LineList';
import type { Setback } from './useStoredSlip';

interface SetbackNoticeProps {
  setback: Setback;
  onTakeTheirs: (theirs: Slip) => void;
  onKeepMine: (theirs: Slip) => void;
}

function Failure({ action, error }: Extract<Setback, { kind: 'failed' }>): ReactElement {
  const { t } = useTranslation('stock');
  const { number, amount } = useQuantities();
  const [short] = (error.lines ?? []) as Shortage[];
  if (short) {
    const { line, name, requested, unit, onHand } = short;
    return (
      <Callout
        title={t('setback.shortLine', { line, name })}
        message={t('setback.shortBy', {
          requested: amount(requested, unit),
          onHand: number(onHand),
        })}
      />
    );
  }
  // A Post fails here only at its first step, the save, so it is certainly not posted.
  if (action !== 'post' && mayHaveLanded(error)) {
    return (
      <Callout
        tone="warn"
        glyph={CloudOff}
        title={t('setback.unsure')}
        message={t('setback.unsureHint')}
      />
    );
  }
  return <Callout title={t(`setback.${action}`)} message={error.message} />;
}

export function SetbackNotice({
  setback,
  onTakeTheirs,
  onKeepMine,
}: SetbackNoticeProps): ReactElement {
  const { t } = useTranslation('stock');
  if (setback.kind === 'failed') return <Failure {...setback} />;
  if (setback.kind !== 'changed') {
    return (
      <Callout
        tone="warn"
        title={t(`setback.${setback.kind}`)}
        message={t(`setback.${setback.kind}Hint`)}
      />
    );
  }

  const { theirs } = setback;
  return (
    <>
      <Callout
        tone="warn"
        title={t('setback.changed', { name: theirs.updatedBy.fullName })}
        message={t('setback.changedHint')}
      />
      <Section title={t('setback.theirs')}>
        <Typography
          variant="label"
          color="soft"
        >{`${theirs.warehouseName} · ${theirs.counterparty}`}</Typography>
        <LineList lines={theirs.lines} />
        <Row>
          <Button
            small
            grow
            variant="outline"
            label={t('setback.keepMine')}
            onPress={() => onKeepMine(theirs)}
          />
          <Button
            small
            grow
            variant="ink"
            label={t('setback.takeTheirs')}
            onPress={() => onTakeTheirs(theirs)}
          />
        </Row>
      </Section>
      <SectionTitle title={t('setback.mine')} />
    </>
  );
}
