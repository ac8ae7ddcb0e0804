import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

export function Page({ title, subtitle, actions, children }) {
  const { t } = useTranslation();
  useDocumentTitle(`${title} · ${t('appName')}`);
  return (
    <Stack gap="md">
      <Group justify="space-between">
        <div>
          <Title>{title}</Title>
          <Text size="xs" c="dimmed">
            {subtitle}
          </Text>
        </div>
        <Group gap={8} ml="auto">
          {actions}
        </Group>
      </Group>
      {children}
    </Stack>
  );
}
