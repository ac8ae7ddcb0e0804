import { Group, Image, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../../assets/logo.svg';

export function Logo({ size }) {
  return <Image src={logoUrl} alt="" w={size} h={size} radius="30%" />;
}

export function Brand() {
  const { t } = useTranslation('shell');
  return (
    <Group gap={10} wrap="nowrap">
      <Logo size={44} />
      <div>
        <Text fz={18} fw={700} lh={1.25}>
          {t('common:appName')}
        </Text>
        <Text size="xs" c="dimmed">
          {t('title')}
        </Text>
      </div>
    </Group>
  );
}
