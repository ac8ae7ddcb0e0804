import { useFormat } from '@/hooks/useFormat';
import { TextField } from './TextField';

/** A TextField bound to field `name` of `form`, the result of useForm. */
export function FormField({ form, name, ...fieldProps }) {
  const { formatValidationMessage } = useFormat();
  const { value, error, touched } = form.getFieldMeta(name);
  return (
    <TextField
      value={value}
      errorText={touched && error ? formatValidationMessage(error) : null}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name, touched || value !== '')}
      {...fieldProps}
    />
  );
}
