import { createPointsSchema, formatNumber } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Sheet } from '@/components';
import { useForm } from '@/hooks/useForm';

export function PointsSheet({ checkout: { quote, updateChoices }, onClose }) {
  const { t } = useTranslation('checkout');
  const { pointsUsed, maxPoints } = quote.breakdown;
  const form = useForm({
    schema: createPointsSchema(maxPoints),
    initialValues: { points: pointsUsed > 0 ? String(pointsUsed) : '' },
    onSubmit(values) {
      updateChoices(values);
      onClose();
    },
  });
  return (
    <Sheet title={t('points.title')} onClose={onClose}>
      <FormField
        form={form}
        name="points"
        label={t('points.field')}
        hint={t('points.upTo', { points: formatNumber(maxPoints) })}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('points.apply')} onPress={form.submitForm} />
    </Sheet>
  );
}
