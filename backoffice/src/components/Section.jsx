import { Group, Paper, Stack, Title } from '@mantine/core';

/** A card on the page background. `aside` sits opposite the title. */
export function Section({ title, aside, children, ...paperProps }) {
  return (
    <Paper
      component="section"
      aria-label={title}
      radius="lg"
      shadow="xs"
      p={{ base: 16, lg: 20 }}
      {...paperProps}
    >
      <Stack gap={12}>
        {title && (
          <Group justify="space-between">
            <Title order={2}>{title}</Title>
            {aside}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
