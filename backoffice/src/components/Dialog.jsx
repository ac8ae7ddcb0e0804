import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../hooks/useOverlay.js';
import { ErrorAlert } from './ErrorAlert.jsx';

/** A centred modal that is open while mounted. It cannot be closed while `isBusy`. */
export function Dialog({ title, size = 'md', isBusy = false, onClose, children }) {
  const { t } = useTranslation();
  useOverlay(isBusy ? null : onClose);
  return (
    <Modal.Root
      opened
      centered
      size={size}
      padding={24}
      zIndex={250}
      closeOnEscape={false}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      <Modal.Overlay />
      <Modal.Content radius="xl">
        <Modal.Header role="presentation" pb={12}>
          <Modal.Title fz={18} fw={700}>
            {title}
          </Modal.Title>
          <Modal.CloseButton size="xl" iconSize={22} disabled={isBusy} aria-label={t('close')} />
        </Modal.Header>
        <Modal.Body>
          <Stack>{children}</Stack>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

/** Asks before a destructive step. `action`, a result of useAction, supplies progress and error. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  action,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} isBusy={action?.isPending} onClose={onClose}>
      {children}
      <Text>{message}</Text>
      <ErrorAlert error={action?.error} />
      <Group justify="flex-end" gap={8}>
        <Button variant="default" disabled={action?.isPending} onClick={onClose} data-autofocus>
          {cancelLabel ?? t('cancel')}
        </Button>
        <Button color="error" loading={action?.isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </Group>
    </Dialog>
  );
}
