// The signed-in frame: the navigation beside the current page.
import {
  ActionIcon,
  Alert,
  AppShell,
  Badge,
  Box,
  Burger,
  Center,
  Group,
  Text,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatNumber } from '@showcart/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline, IoLogOutOutline } from 'react-icons/io5';
import { NavLink, Outlet } from 'react-router';
import { useIsOnline } from '../appModules.js';
import { useServices } from '../hooks/useServices.js';
import { useCountQuery } from '../hooks/useSourceQuery.js';
import { Brand, Logo } from './Brand.jsx';
import { DisplayControls } from './DisplayControls.jsx';
import classes from './Layout.module.css';
import { PAGES } from './pages.js';

function CountBadge({ source }) {
  const { data: count } = useCountQuery(source);
  return count > 0 ? <Badge className={classes.badge}>{formatNumber(count)}</Badge> : null;
}

export function Layout({ operator }) {
  const { t } = useTranslation('shell');
  const { authService } = useServices();
  const isOnline = useIsOnline();
  const [isMenuOpen, menu] = useDisclosure();

  // A page whose code is already loaded still opens offline, and after a new deployment.
  useEffect(() => {
    Promise.allSettled(PAGES.map((page) => page.loadComponent()));
  }, []);

  return (
    <AppShell
      className={classes.shell}
      header={{ height: { base: 64, sm: 0 } }}
      navbar={{ width: { sm: 96, lg: 220 }, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 16, lg: 24 }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="md" justify="space-between">
          <Brand />
          <Burger opened={isMenuOpen} onClick={menu.toggle} aria-label={t('menu')} />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p={{ base: 12, sm: 3, lg: 12 }}>
        <Box p={8} mb={12} visibleFrom="lg">
          <Brand />
        </Box>
        <Center py={8} visibleFrom="sm" hiddenFrom="lg">
          <Logo size={36} />
        </Center>
        <AppShell.Section grow className={classes.links}>
          {PAGES.map(({ name, path, icon: Icon, badgeSource }) => (
            <NavLink key={name} to={path} className={classes.link} onClick={menu.close}>
              <Icon size={20} aria-hidden />
              {t(`pages.${name}`)}
              {badgeSource && <CountBadge source={badgeSource} />}
            </NavLink>
          ))}
        </AppShell.Section>
        <Text size="xs" c="dimmed" px={12} py={4} truncate className={classes.email}>
          {operator.email}
        </Text>
        <DisplayControls>
          <ActionIcon color="neutral" aria-label={t('signOut')} onClick={authService.signOut}>
            <IoLogOutOutline size={20} />
          </ActionIcon>
        </DisplayControls>
      </AppShell.Navbar>
      <AppShell.Main>
        {!isOnline && (
          <Alert color="warning" mb="md" icon={<IoCloudOfflineOutline size={20} />}>
            {t('offline')}
          </Alert>
        )}
        <Outlet />
      </AppShell.Main>
    </AppShell>
  );
}
