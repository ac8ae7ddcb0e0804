import { useFormik } from 'formik';

/** formik over a domain schema. `onSubmit` receives the cast values (trimmed, normalised). */
export function useForm({ schema, initialValues, onSubmit }) {
  return useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values) => onSubmit(schema.cast(values, { stripUnknown: true })),
  });
}
