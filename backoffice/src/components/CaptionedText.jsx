import { Text } from '@mantine/core';

/** A table cell's value with a secondary line below it. */
export function CaptionedText({ caption, children }) {
  return (
    <>
      {children}
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </>
  );
}
