import {
  ActionIcon,
  Button,
  Group,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoLanguageOutline, IoMoonOutline, IoSunnyOutline } from 'react-icons/io5';
import { selectLanguage } from '../locales/index.js';

/** The language and colour scheme switches. `children` are further controls on the same row. */
export function DisplayControls({ children }) {
  const { t, i18n } = useTranslation('shell');
  const { setColorScheme } = useMantineColorScheme();
  const nextScheme = useComputedColorScheme() === 'dark' ? 'light' : 'dark';
  const nextLanguage = i18n.language === 'ko' ? 'en' : 'ko';
  return (
    <Group gap={0}>
      <Button
        variant="subtle"
        color="neutral"
        size="sm"
        px={{ base: 10, sm: 4, lg: 10 }}
        mr="auto"
        lang={nextLanguage}
        leftSection={<IoLanguageOutline size={18} aria-hidden />}
        onClick={() => selectLanguage(nextLanguage)}
      >
        {t('languageName', { lng: nextLanguage })}
      </Button>
      <ActionIcon
        color="neutral"
        aria-label={t(`colorScheme.${nextScheme}`)}
        onClick={() => setColorScheme(nextScheme)}
      >
        {nextScheme === 'dark' ? <IoMoonOutline size={20} /> : <IoSunnyOutline size={20} />}
      </ActionIcon>
      {children}
    </Group>
  );
}
