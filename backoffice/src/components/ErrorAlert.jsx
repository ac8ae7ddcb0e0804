import { Alert } from '@mantine/core';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { useErrorFormatter } from '../hooks/useErrorFormatter.js';

export function Notice({ tone = 'error', children }) {
  return (
    <Alert color={tone} icon={<IoAlertCircleOutline size={20} />}>
      {children}
    </Alert>
  );
}

export function ErrorAlert({ error }) {
  const formatError = useErrorFormatter();
  return error ? <Notice>{formatError(error)}</Notice> : null;
}
