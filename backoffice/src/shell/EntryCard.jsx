import { Center, Paper, Stack, Text, Title } from '@mantine/core';
import { Brand } from './Brand.jsx';
import { DisplayControls } from './DisplayControls.jsx';

/** The frame of every page that is shown outside the signed-in layout. */
export function EntryCard({ title, message, children }) {
  return (
    <Center
      component="main"
      mih="100dvh"
      p="md"
      bg="linear-gradient(135deg, var(--sc-header-gradient))"
    >
      <Paper w={420} maw="100%" p={32} radius="xl" shadow="md">
        <Stack gap="lg">
          <Brand />
          <Stack gap={4}>
            <Title>{title}</Title>
            <Text c="dimmed">{message}</Text>
          </Stack>
          {children}
          <DisplayControls />
        </Stack>
      </Paper>
    </Center>
  );
}
