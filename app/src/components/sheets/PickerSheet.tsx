import { foldForSearch } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Read } from '../../hooks';
import { Divider } from '../basics/Card';
import { IconDisc } from '../basics/Icon';
import { ListRow } from '../basics/ListRow';
import { Typography } from '../basics/Typography';
import type { Choice } from '../controls/Chips';
import { SearchField } from '../controls/SearchField';
import { Loaded } from '../feedback/Loaded';
import { Sheet, type OpenProps } from './Sheet';

type PickerChoice<Value> = Choice<Value> & { detail?: string; leading?: ReactNode };

export interface PickerProps<Value> {
  choices: readonly PickerChoice<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  /** Where the choices come from, for their loading and error states. */
  read?: Read<unknown>;
}

/** A list of this many gets a search field. */
export const searchFromCount = 9;

function ChoiceRow<Value>({
  value,
  label,
  detail,
  leading,
  chosen,
  onChange,
}: PickerChoice<Value> & { chosen: boolean; onChange: (value: Value) => void }): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={detail}
      leading={leading}
      trailing={chosen && <IconDisc glyph={Check} tone="accent" size={24} />}
      chosen={chosen}
      onPress={() => onChange(value)}
    />
  );
}

const PickerRow = memo(ChoiceRow) as typeof ChoiceRow;

/** A list to pick one from, with search once it is long. For a Sheet marked `list`. */
function PickerList<Value extends string>({
  choices,
  value,
  onChange,
  read,
}: PickerProps<Value>): ReactElement {
  const { t } = useTranslation('kit');
  const [query, setQuery] = useState('');
  const sought = foldForSearch(query);
  const found = sought
    ? choices.filter(({ label }) => foldForSearch(label).includes(sought))
    : choices;
  const none = (
    <Typography color="soft" align="center">
      {t(sought ? 'noMatch' : 'nothingToPick')}
    </Typography>
  );

  return (
    <>
      {choices.length >= searchFromCount && (
        <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={found}
        keyExtractor={(choice) => choice.value}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        maxToRenderPerBatch={4}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          read ? (
            <Loaded read={read} skeleton={[44, 44, 44]}>
              {() => none}
            </Loaded>
          ) : (
            none
          )
        }
        renderItem={({ item }) => (
          <PickerRow {...item} chosen={item.value === value} onChange={onChange} />
        )}
      />
    </>
  );
}

interface PickerSheetProps<Value> extends PickerProps<Value>, OpenProps {
  title: string;
  subtitle?: string;
  /** Under the list: a refusal, or the button that confirms the choice. */
  children?: ReactNode;
}

export function PickerSheet<Value extends string>({
  choices,
  value,
  onChange,
  read,
  children,
  ...sheet
}: PickerSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet} list>
      <PickerList {...{ choices, value, onChange, read }} />
      {children}
    </Sheet>
  );
}
