import { redirect } from 'react-router';
import { CrashPage } from './CrashPage.jsx';
import { LoadingPage } from './LoadingPage.jsx';
import { PAGES } from './pages.js';
import { RoleGate } from './RoleGate.jsx';

export const routes = [
  {
    Component: RoleGate,
    ErrorBoundary: CrashPage,
    HydrateFallback: LoadingPage,
    children: [
      ...PAGES.map(({ path, loadComponent }) => ({ path, lazy: { Component: loadComponent } })),
      { path: '*', Component: LoadingPage, loader: () => redirect(PAGES[0].path) },
    ],
  },
];
