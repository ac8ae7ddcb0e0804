// The pages in navigation order. `name` is a key under `shell:pages`.
import { IoChatbubblesOutline, IoStarOutline } from 'react-icons/io5';
import { OPEN_INQUIRIES_SOURCE } from '../services/queues.js';

export const PAGES = [
  {
    name: 'inquiries',
    path: '/inquiries',
    icon: IoChatbubblesOutline,
    badgeSource: OPEN_INQUIRIES_SOURCE,
    loadComponent: async () => (await import('../pages/feedback/InquiriesPage.jsx')).InquiriesPage,
  },
  {
    name: 'reviews',
    path: '/reviews',
    icon: IoStarOutline,
    loadComponent: async () => (await import('../pages/feedback/ReviewsPage.jsx')).ReviewsPage,
  },
];
