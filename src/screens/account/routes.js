import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { HelpScreen } from './HelpScreen';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountRoutes = [
  { name: 'About', path: 'about', component: AboutScreen },
  { name: 'Help', path: 'help', component: HelpScreen },
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'Inbox', path: 'inbox', component: InboxScreen, requiresSignIn: true },
  { name: 'Profile', path: 'profile', component: ProfileScreen, requiresSignIn: true },
  {
    name: 'NotificationSettings',
    path: 'notification-settings',
    component: NotificationSettingsScreen,
    requiresSignIn: true,
  },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    component: DeleteAccountScreen,
    requiresSignIn: true,
  },
];
