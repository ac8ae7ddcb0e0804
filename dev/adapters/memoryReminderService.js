// ReminderService in memory. A timer delivers each reminder as a banner over the page.
import { getDeviceSettings } from './deviceSettings';

const BANNER_VISIBILITY_MS = 60_000;
const BANNER_CSS = `position: fixed; top: 12px; left: 50%; transform: translateX(-50%);
  z-index: 10000; width: min(366px, 94%); padding: 14px 16px; border: 0; border-radius: 20px;
  background: #2B2B31; color: #FFFFFF; font: 15px/1.4 system-ui; text-align: left;
  white-space: pre-line; cursor: pointer;`;

async function getPermission() {
  return getDeviceSettings().isNotificationsRefused ? 'denied' : 'granted';
}

export function createMemoryReminderService() {
  const entriesById = new Map();
  const openListeners = new Set();
  const banners = new Set();

  function dismissBanner(banner) {
    banner.remove();
    banners.delete(banner);
  }

  async function deliverNotification({ id, content }) {
    entriesById.delete(id);
    if ((await getPermission()) !== 'granted') return;
    const banner = document.createElement('button');
    banner.textContent = `${content.title}\n${content.body}`;
    banner.style.cssText = BANNER_CSS;
    banner.addEventListener('click', () => {
      dismissBanner(banner);
      openListeners.forEach((onOpen) => onOpen(content.productId));
    });
    banners.add(banner);
    document.body.append(banner);
    setTimeout(() => dismissBanner(banner), BANNER_VISIBILITY_MS);
  }

  async function cancel(id) {
    clearTimeout(entriesById.get(id)?.timer);
    entriesById.delete(id);
  }

  return {
    async schedule(slotId, notifyAt, content) {
      await cancel(slotId);
      const notification = { id: slotId, slotId, notifyAt, content };
      const timer = setTimeout(() => deliverNotification(notification), notifyAt - Date.now());
      entriesById.set(notification.id, { notification, timer });
      return notification.id;
    },
    cancel,
    listScheduled: async () => [...entriesById.values()].map((entry) => entry.notification),
    dismissDelivered: async () => banners.forEach(dismissBanner),
    getPermission,
    requestPermission: getPermission,
    openExactAlarmSettings: null,
    watchOpened(onOpen) {
      openListeners.add(onOpen);
      return () => openListeners.delete(onOpen);
    },
  };
}
