import { List } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { EntryCard } from './EntryCard.jsx';

export function MissingSettings({ settingNames }) {
  const { t } = useTranslation('shell');
  return (
    <EntryCard title={t('missingSettings.title')} message={t('missingSettings.message')}>
      <List ff="monospace" size="sm">
        {settingNames.map((name) => (
          <List.Item key={name}>{name}</List.Item>
        ))}
      </List>
    </EntryCard>
  );
}
