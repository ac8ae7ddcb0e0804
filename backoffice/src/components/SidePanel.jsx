import { Drawer, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../hooks/useOverlay.js';
import classes from './SidePanel.module.css';

/** A drawer that is open while mounted. `footer` stays visible while the body scrolls. */
export function SidePanel({ title, footer, size = 560, onClose, children }) {
  const { t } = useTranslation();
  useOverlay(onClose);
  return (
    <Drawer.Root opened position="right" size={size} onClose={onClose} closeOnEscape={false}>
      <Drawer.Overlay backgroundOpacity={0.4} />
      <Drawer.Content classNames={{ content: classes.content }}>
        <Drawer.Header role="presentation" px={24}>
          <Drawer.Title fz={18} fw={700}>
            {title}
          </Drawer.Title>
          <Drawer.CloseButton size="xl" iconSize={22} aria-label={t('close')} />
        </Drawer.Header>
        <div className={classes.body} tabIndex={0}>
          <Stack>{children}</Stack>
        </div>
        {footer && (
          <Stack gap={12} className={classes.footer}>
            {footer}
          </Stack>
        )}
      </Drawer.Content>
    </Drawer.Root>
  );
}
