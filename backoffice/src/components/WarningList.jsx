import { Box, Group, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoWarningOutline } from 'react-icons/io5';

/** Doubts that do not prevent saving. Each of `warnings` is a key of warnings.json. */
export function WarningList({ warnings }) {
  const { t } = useTranslation('warnings');
  if (warnings.length === 0) return null;
  return (
    <Stack gap={2} w="100%" fz="sm" c="warning">
      {warnings.map((warning) => (
        <Group key={warning} gap={6} align="flex-start" wrap="nowrap">
          <Box component={IoWarningOutline} flex="none" w={16} h="1lh" aria-hidden />
          {t(warning)}
        </Group>
      ))}
    </Stack>
  );
}
