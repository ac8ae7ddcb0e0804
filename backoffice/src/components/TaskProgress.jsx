import { Progress, Stack, Text } from '@mantine/core';

/** Without `percent`, the bar shows activity of unknown length. */
export function TaskProgress({ label, percent = 100 }) {
  return (
    <Stack gap={6} role="status">
      <Text size="sm">{label}</Text>
      <Progress value={percent} size="lg" animated aria-label={label} />
    </Stack>
  );
}
