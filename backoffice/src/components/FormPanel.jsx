import { Button, Group, Stack } from '@mantine/core';
import { useDisclosure, useWindowEvent } from '@mantine/hooks';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from './Dialog.jsx';
import { ErrorAlert } from './ErrorAlert.jsx';
import { SidePanel } from './SidePanel.jsx';

/**
 * A SidePanel around `form` (from useForm) that asks before discarding edits. `action` (from
 * useAction, with `isErrorInline`) supplies the progress and the error.
 */
export function FormPanel({
  form,
  action,
  submitLabel,
  isSubmitDisabled,
  secondaryAction,
  onClose,
  children,
  ...panelProps
}) {
  const { t } = useTranslation();
  const formId = useId();
  const [isCloseRequested, closeRequest] = useDisclosure();
  const blocker = useBlocker(form.dirty && !form.isSubmitting);
  const isConfirming = isCloseRequested || blocker.state === 'blocked';

  useWindowEvent('beforeunload', (event) => {
    if (form.dirty) event.preventDefault();
  });

  async function submitForm(event) {
    event.preventDefault();
    const formElement = event.currentTarget;
    await form.submitForm();
    // The next frame has the validation errors rendered.
    requestAnimationFrame(() => formElement.querySelector('[aria-invalid="true"]')?.focus());
  }

  function discardEdits() {
    blocker.proceed?.();
    onClose();
  }

  function resumeEditing() {
    blocker.reset?.();
    closeRequest.close();
  }

  const requestClose = form.dirty ? closeRequest.open : onClose;
  const footer = (
    <>
      <ErrorAlert error={action.error} />
      <Group gap={8}>
        {secondaryAction}
        <Button variant="default" ml="auto" onClick={requestClose}>
          {t('cancel')}
        </Button>
        <Button type="submit" form={formId} disabled={isSubmitDisabled} loading={action.isPending}>
          {submitLabel ?? t('save')}
        </Button>
      </Group>
    </>
  );
  return (
    <SidePanel footer={footer} onClose={requestClose} {...panelProps}>
      <Stack component="form" id={formId} noValidate onSubmit={submitForm}>
        {children}
      </Stack>
      {isConfirming && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={discardEdits}
          onClose={resumeEditing}
        />
      )}
    </SidePanel>
  );
}
