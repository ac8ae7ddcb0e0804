// Mantine inputs bound to field `name` of `form`, the result of useForm.
import { MultiSelect, NumberInput, Select, Textarea, TextInput } from '@mantine/core';
import { DAY_MS, formatClockTime, getDayKey, getDayStart } from '@showcart/domain';
import { useFormat } from '../appModules.js';

export function useFieldProps(form, name) {
  const { formatValidationMessage } = useFormat();
  const { value, initialValue, error, touched } = form.getFieldMeta(name);
  return {
    value,
    error: touched && error ? formatValidationMessage(error) : null,
    onChange: (nextValue) => form.setFieldValue(name, nextValue),
    onBlur: () => form.setFieldTouched(name, touched || value !== initialValue),
  };
}

export function TextField({ form, name, isMultiline = false, ...inputProps }) {
  const field = useFieldProps(form, name);
  const Input = isMultiline ? Textarea : TextInput;
  return (
    <Input {...field} onChange={(event) => field.onChange(event.target.value)} {...inputProps} />
  );
}

/** The form value is a number, or null while the input is empty. Typing replaces a 0. */
export function NumberField({ form, name, ...inputProps }) {
  const field = useFieldProps(form, name);
  return (
    <NumberInput
      {...field}
      value={field.value ?? ''}
      onChange={(value) => field.onChange(value === '' ? null : value)}
      thousandSeparator=","
      allowNegative={false}
      hideControls
      onFocus={({ target }) => field.value === 0 && target.select()}
      {...inputProps}
    />
  );
}

export function WonField(props) {
  return (
    <NumberField leftSection="₩" leftSectionPointerEvents="none" allowDecimal={false} {...props} />
  );
}

export function PercentField(props) {
  return <NumberField rightSection="%" rightSectionWidth={42} {...props} />;
}

export function SelectField({ form, name, ...inputProps }) {
  return <Select {...useFieldProps(form, name)} allowDeselect={false} {...inputProps} />;
}

export function MultiSelectField({ form, name, ...inputProps }) {
  return (
    <MultiSelect {...useFieldProps(form, name)} searchable openOnFocus={false} {...inputProps} />
  );
}

/** The browser's locale orders a date input's day and month, so the date is also spelled out. */
function useDateDescription(time, style, hint) {
  const { formatDate } = useFormat();
  return [time && formatDate(time, style), hint].filter(Boolean).join(' · ');
}

/** A date and time in Korea, whatever the computer's zone. The form value is epoch milliseconds. */
export function DateTimeField({ form, name, description, ...inputProps }) {
  const { value: time, onChange, ...field } = useFieldProps(form, name);
  const dateDescription = useDateDescription(time, 'dateTime', description);
  return (
    <TextInput
      type="datetime-local"
      description={dateDescription}
      max="2099-12-31T23:59"
      {...field}
      value={time === null ? '' : `${getDayKey(time)}T${formatClockTime(time)}`}
      onChange={({ target }) => onChange(target.value ? Date.parse(`${target.value}+09:00`) : null)}
      {...inputProps}
    />
  );
}

/** A day in Korea. The form value is its start or, with `isPeriodEnd`, the next day's start. */
export function DayField({ form, name, isPeriodEnd = false, description, ...inputProps }) {
  const { value: time, onChange, ...field } = useFieldProps(form, name);
  const toTime = (dayKey) => getDayStart(dayKey) + (isPeriodEnd ? DAY_MS : 0);
  const shownTime = time && time - (isPeriodEnd ? 1 : 0);
  const dateDescription = useDateDescription(shownTime, 'date', description);
  return (
    <TextInput
      type="date"
      max="2099-12-31"
      {...field}
      description={dateDescription}
      value={shownTime === null ? '' : getDayKey(shownTime)}
      onChange={({ target }) => onChange(target.value ? toTime(target.value) : null)}
      {...inputProps}
    />
  );
}
