// The pages in navigation order. `name` is a key under `shell:pages`.
import {
  IoBugOutline,
  IoCalendarOutline,
  IoCardOutline,
  IoChatbubblesOutline,
  IoCubeOutline,
  IoDocumentTextOutline,
  IoPricetagsOutline,
  IoPulseOutline,
  IoStarOutline,
  IoTicketOutline,
} from 'react-icons/io5';
import { OPEN_INQUIRIES_SOURCE, ORDERS_TO_SHIP_SOURCE } from '../services/queues.js';

export const PAGES = [
  {
    name: 'onAir',
    path: '/on-air',
    icon: IoPulseOutline,
    loadComponent: async () => (await import('../pages/onAir/OnAirPage.jsx')).OnAirPage,
  },
  {
    name: 'schedule',
    path: '/schedule',
    icon: IoCalendarOutline,
    loadComponent: async () => (await import('../pages/schedule/SchedulePage.jsx')).SchedulePage,
  },
  {
    name: 'products',
    path: '/products',
    icon: IoPricetagsOutline,
    loadComponent: async () => (await import('../pages/products/ProductsPage.jsx')).ProductsPage,
  },
  {
    name: 'orders',
    path: '/orders',
    icon: IoCubeOutline,
    badgeSource: ORDERS_TO_SHIP_SOURCE,
    loadComponent: async () => (await import('../pages/orders/OrdersPage.jsx')).OrdersPage,
  },
  {
    name: 'coupons',
    path: '/coupons',
    icon: IoTicketOutline,
    loadComponent: async () => (await import('../pages/promotions/CouponsPage.jsx')).CouponsPage,
  },
  {
    name: 'cardBenefits',
    path: '/card-discounts',
    icon: IoCardOutline,
    loadComponent: async () =>
      (await import('../pages/promotions/CardBenefitsPage.jsx')).CardBenefitsPage,
  },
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
  {
    name: 'activity',
    path: '/activity',
    icon: IoDocumentTextOutline,
    loadComponent: async () => (await import('../pages/activity/ActivityPage.jsx')).ActivityPage,
  },
  {
    name: 'diagnostics',
    path: '/diagnostics',
    icon: IoBugOutline,
    loadComponent: async () =>
      (await import('../pages/activity/DiagnosticsPage.jsx')).DiagnosticsPage,
  },
];
