import { useNavigation } from '@react-navigation/native';
import { requestRejectionSchema, type RequestAction, type RequestDetail } from '@sitehand/core';
import Signature from 'lucide-react-native/icons/signature';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, NoteSheet, PinnedCallout, type ButtonProps } from '../../components';
import type { RequestControls } from './useRequest';

interface RequestActionsProps {
  request: RequestDetail;
  controls: RequestControls;
}

export function RequestActions({ request, controls }: RequestActionsProps): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const [rejecting, setRejecting] = useState(false);
  const { id, documentId, requester } = request;
  const { actions, failure } = controls;

  const buttons: Record<RequestAction, Omit<ButtonProps, 'label'>> = {
    reject: { variant: 'danger', onPress: () => setRejecting(true) },
    review: { variant: 'outline', busy: controls.reviewing, onPress: controls.review },
    convert: { onPress: () => navigation.navigate('ConvertRequest', { id }) },
  };

  return (
    <>
      {!!failure && <PinnedCallout title={failure} />}
      {actions.length > 0 && (
        <ActionBar>
          {actions.map((action) => (
            <Button key={action} grow label={t(`actions.${action}`)} {...buttons[action]} />
          ))}
          {!!documentId && (
            <Button
              grow
              label={t('actions.sign')}
              glyph={Signature}
              onPress={() => navigation.navigate('Document', { id: documentId })}
            />
          )}
        </ActionBar>
      )}
      <NoteSheet
        visible={rejecting && actions.includes('reject')}
        onClose={() => setRejecting(false)}
        title={t('reject.title')}
        subtitle={t('reject.hint', { name: requester.fullName })}
        field={{ label: t('fields.reason') }}
        schema={requestRejectionSchema}
        button={{ label: t('reject.confirm'), glyph: X, variant: 'ink' }}
        onSend={controls.reject}
      />
    </>
  );
}
