import { Stack, Text, ThemeIcon } from '@mantine/core';

export function EmptyState({ icon: Icon, tone = 'primary', title, message, children }) {
  return (
    <Stack align="center" ta="center" gap={8} py={40}>
      <ThemeIcon variant="light" color={tone} size={64} radius="lg" mb={4}>
        <Icon size={30} aria-hidden />
      </ThemeIcon>
      <Text fz={18} fw={700}>
        {title}
      </Text>
      <Text c="dimmed" maw={420} mb={4}>
        {message}
      </Text>
      {children}
    </Stack>
  );
}
