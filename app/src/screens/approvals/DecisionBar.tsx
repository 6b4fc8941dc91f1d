import { StackActions, useNavigation } from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar, Button, Callout, TextButton } from '../../components';
import { space } from '../../themes';
import type { Decision } from './useDecision';

export function DecisionBar({
  attempt,
  refusal,
  starting,
  sign,
  setCover,
}: Decision): ReactElement {
  const { t } = useTranslation('approvals');
  const navigation = useNavigation();
  const waiting = attempt?.result === 'pending';
  const openOther = refusal?.code === 'other_attempt' && (
    <TextButton
      label={t('sign.openOther')}
      color="ink"
      onPress={() => navigation.dispatch(StackActions.push('Document', { id: refusal.documentId }))}
    />
  );

  return (
    <ActionBar note={waiting ? t('sign.underWay') : undefined}>
      {refusal && (
        <View style={styles.refusal}>
          <Callout title={refusal.message} action={openOther} />
        </View>
      )}
      <Button
        grow
        variant="danger"
        glyph={X}
        label={t('reject.button')}
        inert={starting}
        onPress={() => setCover('reject')}
      />
      <Button
        grow
        glyph={waiting ? Timer : Signature}
        label={t(waiting ? 'sign.resume' : 'sign.button')}
        busy={starting}
        onPress={sign}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ refusal: { width: '100%', marginBottom: space.xs } });
