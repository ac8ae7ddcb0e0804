import { Alert } from '@mantine/core';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { useErrorFormatter } from '../hooks/useErrorFormatter.js';

export function ErrorAlert({ error }) {
  const formatError = useErrorFormatter();
  if (!error) return null;
  return (
    <Alert color="error" icon={<IoAlertCircleOutline size={20} />}>
      {formatError(error)}
    </Alert>
  );
}
