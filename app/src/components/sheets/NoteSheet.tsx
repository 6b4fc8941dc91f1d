import { useState, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import { useForm } from '../../hooks';
import type { Answer } from '../../services/api';
import { failureToShow } from '../../utils/failures';
import { Button, type ButtonProps } from '../controls/Button';
import { FormField } from '../controls/FormField';
import { Callout } from '../feedback/Callout';
import { Sheet, type OpenProps } from './Sheet';

interface NoteSheetProps extends OpenProps {
  title: string;
  subtitle?: string;
  field: { label: string; hint?: string; placeholder?: string };
  /** The contract's schema for the note. */
  schema: z.ZodType<string, string>;
  initialNote?: string;
  button: Pick<ButtonProps, 'label' | 'glyph' | 'variant'>;
  onSend: (note: string) => Promise<Answer<unknown>>;
  /** To be read first, so the keyboard then waits for a tap on the field. */
  children?: ReactNode;
}

/** An action that needs a note or reason. It closes on success; a refusal keeps the text. */
export function NoteSheet({
  field,
  schema,
  initialNote = '',
  button,
  onSend,
  children,
  ...sheet
}: NoteSheetProps): ReactElement {
  const [refusal, setRefusal] = useState<string>();
  const form = useForm({
    schema: z.object({ note: schema }),
    initialValues: { note: initialNote },
    async onSubmit({ note }, { resetForm }) {
      setRefusal(undefined);
      const { error } = await onSend(note);
      if (error) return setRefusal(failureToShow(error)?.message);
      resetForm();
      sheet.onClose();
    },
  });

  function close(): void {
    setRefusal(undefined);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} onClose={close}>
      {children}
      <FormField multiline autoFocus={!children} {...field} {...form.field('note')} />
      {!!refusal && <Callout title={refusal} />}
      <Button {...button} busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
