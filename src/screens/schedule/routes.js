import { RemindersScreen } from './RemindersScreen';
import { ScheduleSearchScreen } from './ScheduleSearchScreen';
import { WatchScreen } from './WatchScreen';

export const scheduleRoutes = [
  { name: 'ScheduleSearch', path: 'schedule-search', component: ScheduleSearchScreen },
  { name: 'Reminders', path: 'reminders', component: RemindersScreen, requiresSignIn: true },
  { name: 'Watch', path: 'watch/:slotId', component: WatchScreen },
];
