// The shopper's name and contact number. The number never signs anyone in.
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, ErrorNotice, FormField } from '@/components';
import { useProfileForm } from '@/hooks/useProfile';

export function ProfileForm({ submitLabel, onSaved }) {
  const { t } = useTranslation('account');
  const { form, saveAction } = useProfileForm(onSaved);
  return (
    <>
      <FormField form={form} name="name" label={t('profile.name')} autoComplete="name" />
      <FormField
        form={form}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={saveAction.error} />
      <Button label={submitLabel} isLoading={saveAction.isPending} onPress={form.submitForm} />
      <DiscardGuard form={form} />
    </>
  );
}
