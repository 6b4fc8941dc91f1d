import { getIn, setIn, useFormik, type FormikErrors, type FormikHelpers } from 'formik';
import type { z } from 'zod';

interface FormOptions<Values, Clean> {
  /** The contract's own schema wherever there is one, so that form and server agree. */
  schema: z.ZodType<Clean>;
  initialValues: Values;
  onSubmit: (clean: Clean, helpers: FormikHelpers<Values>) => Promise<unknown>;
}

export type Form<Values extends object> = ReturnType<typeof useFormik<Values>> & {
  /** A field's error, from the first try to submit on. Takes a path such as `lines.0.qty`. */
  errorAt: (path: string) => string | undefined;
  /** Props for a FormField. */
  field: (path: string) => { value: string; onChangeText: (text: string) => void; error?: string };
  submit: () => void;
};

export function useForm<Values extends object, Clean>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Clean>): Form<Values> {
  const formik = useFormik<Values>({
    initialValues,
    // Backwards, so that a field's first issue is the one left standing.
    validate: (values) =>
      schema
        .safeParse(values)
        .error?.issues.reduceRight<FormikErrors<Values>>(
          (errors, { path, message }) => setIn(errors, path.join('.'), message) as typeof errors,
          {},
        ),
    onSubmit: (values, helpers) => onSubmit(schema.parse(values), helpers),
  });

  function errorAt(path: string): string | undefined {
    const error: unknown = getIn(formik.errors, path);
    return formik.submitCount > 0 && typeof error === 'string' ? error : undefined;
  }

  return {
    ...formik,
    errorAt,
    field: (path) => ({
      value: getIn(formik.values, path) as string,
      onChangeText: (text) => void formik.setFieldValue(path, text),
      error: errorAt(path),
    }),
    submit: () => void (formik.isSubmitting || formik.submitForm()),
  };
}
