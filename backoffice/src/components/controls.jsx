// Small controls that pages share.
import { Box, Button, SimpleGrid, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';

/** A button of the page header. One on each page is `isPrimary`, and keeps its icon at any width. */
export function HeaderButton({ icon: Icon, isPrimary = false, children, ...buttonProps }) {
  return (
    <Button variant={isPrimary ? 'filled' : 'outline'} px={{ base: 14, lg: 20 }} {...buttonProps}>
      <Box
        component={Icon}
        w={18}
        h={18}
        mr={8}
        ml={-4}
        visibleFrom={isPrimary ? undefined : 'lg'}
        aria-hidden
      />
      {children}
    </Button>
  );
}

/** The Edit button of a table row. `name` identifies the row for screen readers. */
export function EditButton({ name, onClick }) {
  const { t } = useTranslation('shell');
  return (
    <Button
      variant="subtle"
      size="sm"
      px={12}
      aria-label={t('editItem', { name })}
      onClick={onClick}
    >
      {t('common:edit')}
    </Button>
  );
}

export function SearchInput({ label, value, onChange }) {
  return (
    <TextInput
      type="search"
      flex="1 1 260px"
      maxLength={80}
      aria-label={label}
      placeholder={label}
      leftSection={<IoSearchOutline size={18} aria-hidden />}
      value={value}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

export function FieldRow({ children }) {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing={12} flex={1}>
      {children}
    </SimpleGrid>
  );
}
