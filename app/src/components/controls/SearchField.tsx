import { maxTitleLength } from '@sitehand/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../basics/Icon';
import { useFieldStyles } from './field-styles';
import { BareInput } from './FormField';
import { RoundButton } from './RoundButton';

interface SearchFieldProps {
  /** Also the field's name for a screen reader. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(input: SearchFieldProps): ReactElement {
  const { t } = useTranslation('kit');
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, field.pill, field.withButton, focused && field.focused]}>
      <Icon glyph={Search} color="soft" />
      <BareInput
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={maxTitleLength}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {!!input.value && (
        <View style={styles.overBorder}>
          <RoundButton
            variant="bare"
            glyph={X}
            label={t('clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overBorder: { marginVertical: -1 } });
