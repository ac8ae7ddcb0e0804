import { Button, Group } from '@mantine/core';

/** A single choice among `options` (`{ value, label }`). */
export function FilterPills({ label, options, value, onChange }) {
  return (
    <Group gap={6} role="group" aria-label={label}>
      {options.map((option) => (
        <Button
          key={option.value}
          size="sm"
          radius="xl"
          px={14}
          variant={option.value === value ? 'filled' : 'default'}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </Button>
      ))}
    </Group>
  );
}
