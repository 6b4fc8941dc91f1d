import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Chips, Column, FormField, IconDisc, Select } from '../../../components';
import { usePagedRead, useRead } from '../../../hooks';
import type { SlipForm } from './useSlipForm';

type FieldProps = Pick<SlipForm, 'form'>;

export function SupplierField({ form }: FieldProps): ReactElement {
  const { t } = useTranslation('stock');
  const slips = useRead('listSlips', { limit: 100 }).data?.items ?? [];
  const recent = new Set(
    slips.flatMap(({ type, counterparty }) => (type === 'receipt' ? counterparty : [])),
  );
  const field = form.field('counterparty');
  return (
    <Column gap="sm">
      <FormField
        {...field}
        label={t('form.party.receipt')}
        placeholder={t('form.supplierName')}
        glyph={Truck}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {recent.size > 0 && (
        <Chips
          label={t('form.recentSuppliers')}
          choices={[...recent].slice(0, 6).map((name) => ({ value: name, label: name }))}
          value={field.value}
          onChange={field.onChangeText}
        />
      )}
    </Column>
  );
}

/** The slip keeps the name as text, so that a later renaming cannot change a posted slip. */
export function UnitOrPersonField({ form }: FieldProps): ReactElement {
  const { t } = useTranslation('stock');
  const units = useRead('listUnits', {});
  const people = usePagedRead('listPeople', {}, { all: true });
  const { value, error, onChangeText } = form.field('counterparty');

  const choices = useMemo(() => {
    const listed = [
      ...(units.data?.items ?? []).map(({ name }) => ({
        value: name,
        label: name,
        leading: <IconDisc glyph={Users} tone="info" />,
      })),
      ...(people.data?.items ?? []).map(({ fullName, unitName }) => ({
        value: `${fullName}, ${unitName}`,
        label: fullName,
        detail: unitName,
        leading: <Avatar name={fullName} size={36} />,
      })),
    ];
    const distinct = new Map(listed.map((choice) => [choice.value, choice]));
    const unlisted = value && !distinct.has(value) ? [{ value, label: value }] : [];
    return [...unlisted, ...distinct.values()];
  }, [people.data, units.data, value]);

  return (
    <Select
      {...{ choices, value, error }}
      label={t(`form.party.${form.values.type}`)}
      placeholder={t('form.choose')}
      glyph={Users}
      read={units}
      onChange={onChangeText}
    />
  );
}
