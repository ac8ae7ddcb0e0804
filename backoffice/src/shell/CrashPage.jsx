import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { EntryCard } from './EntryCard.jsx';

export function CrashPage() {
  const { t } = useTranslation('shell');
  return (
    <EntryCard title={t('common:loadFailed')} message={t('errors:INTERNAL')}>
      <Button onClick={() => window.location.reload()}>{t('reload')}</Button>
    </EntryCard>
  );
}
