import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from './FormField';
import { RoundButton } from './RoundButton';

export function PasswordField(field: FormFieldProps): ReactElement {
  const { t } = useTranslation('kit');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      glyph={Lock}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <RoundButton
          variant="bare"
          glyph={shown ? EyeOff : Eye}
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
