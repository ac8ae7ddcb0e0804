// Mounts the back office under its providers.
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import 'pretendard/dist/web/variable/pretendardvariable.css';
import './theme/global.css';
import './locales/index.js';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';
import logoUrl from '../../assets/logo.svg';
import { watchOnlineState } from './appModules.js';
import { ServicesContext } from './hooks/useServices.js';
import { network } from './services/network.js';
import { MissingSettings } from './shell/MissingSettings.jsx';
import { routes } from './shell/routes.js';
import { resolveCssVariables, theme } from './theme/index.js';

function renderThemed(content) {
  createRoot(document.getElementById('root')).render(
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <link rel="icon" href={logoUrl} />
      <Notifications position="bottom-center" containerWidth={320} limit={3} />
      {content}
    </MantineProvider>,
  );
}

/** `services` is the result of createServices. */
export function renderBackOffice(services) {
  const { backend } = services;
  onlineManager.setEventListener((setOnline) => watchOnlineState({ backend, network }, setOnline));
  renderThemed(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <RouterProvider router={createBrowserRouter(routes)} />
      </QueryClientProvider>
    </ServicesContext>,
  );
}

export function renderMissingSettings(settingNames) {
  renderThemed(<MissingSettings settingNames={settingNames} />);
}
