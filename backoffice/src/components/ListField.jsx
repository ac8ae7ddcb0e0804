import { ActionIcon, Button, Group, Input, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoArrowUp, IoTrashOutline } from 'react-icons/io5';
import { useFormat } from '../appModules.js';

/** The error of list `name` as a whole. The errors of its items show at their own fields. */
export function ListError({ form, name }) {
  const { formatValidationMessage } = useFormat();
  const { error } = form.getFieldMeta(name);
  if (!error || Array.isArray(error) || form.submitCount === 0) return null;
  return (
    <Input.Error role="alert" aria-invalid tabIndex={-1}>
      {formatValidationMessage(error)}
    </Input.Error>
  );
}

/** Edits and reorders list `name`, whose items have an `id`. `children(path, item)` renders one. */
export function ListField({ form, name, title, hint, addLabel, maxCount, createItem, children }) {
  const { t } = useTranslation();
  const items = form.values[name];
  const setItems = (nextItems) => form.setFieldValue(name, nextItems);
  return (
    <Stack gap={8}>
      <div>
        <Title order={3}>{title}</Title>
        <Text size="xs" c="dimmed">
          {hint}
        </Text>
      </div>
      {items.map((item, index) => (
        <Group
          key={item.id}
          role="group"
          aria-label={`${title} ${index + 1}`}
          align="flex-start"
          wrap="nowrap"
          gap={8}
          p={12}
          bg="var(--sc-background)"
          bdrs="md"
        >
          {children(`${name}.${index}`, item)}
          <Group gap={0} mt={26} mr={-8} wrap="nowrap">
            <ActionIcon
              color="neutral"
              aria-label={t('shell:moveUp')}
              style={{ visibility: index === 0 ? 'hidden' : undefined }}
              onClick={() => setItems(items.toSpliced(index - 1, 2, item, items[index - 1]))}
            >
              <IoArrowUp size={18} />
            </ActionIcon>
            <ActionIcon
              color="neutral"
              aria-label={t('remove')}
              onClick={() => setItems(items.toSpliced(index, 1))}
            >
              <IoTrashOutline size={18} />
            </ActionIcon>
          </Group>
        </Group>
      ))}
      <ListError form={form} name={name} />
      <Button
        variant="light"
        size="sm"
        w="fit-content"
        leftSection={<IoAdd size={18} aria-hidden />}
        disabled={items.length >= maxCount}
        onClick={() => setItems([...items, createItem()])}
      >
        {addLabel}
      </Button>
    </Stack>
  );
}
