// expo-notifications over an in-memory notification centre, which tests set up and inspect.

export const notificationCenter = {};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    requestsById: new Map(),
    channelsById: new Map(),
    responseListeners: new Set(),
    permission: { granted: true, canAskAgain: true },
    isPromptAccepted: true,
    lastResponse: null,
  });
}

/** Drops the requests whose time has come, as the system does when it delivers them. */
export function listPendingRequests() {
  return [...notificationCenter.requestsById.values()].filter(
    ({ trigger }) => trigger.date > Date.now(),
  );
}

export function tapNotification(request) {
  const response = { notification: { request } };
  notificationCenter.lastResponse = response;
  notificationCenter.responseListeners.forEach((listener) => listener(response));
}

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync(channelId, channel) {
    notificationCenter.channelsById.set(channelId, channel);
  },
  async scheduleNotificationAsync(request) {
    if (request.trigger.date <= Date.now()) throw new Error('time interval must be greater than 0');
    notificationCenter.requestsById.set(request.identifier, request);
    return request.identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    notificationCenter.requestsById.delete(identifier);
  },
  getAllScheduledNotificationsAsync: async () => listPendingRequests(),
  async dismissAllNotificationsAsync() {},
  getPermissionsAsync: async () => notificationCenter.permission,
  async requestPermissionsAsync() {
    const { permission, isPromptAccepted } = notificationCenter;
    if (!permission.granted && permission.canAskAgain) {
      notificationCenter.permission = { granted: isPromptAccepted, canAskAgain: isPromptAccepted };
    }
    return notificationCenter.permission;
  },
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    const { responseListeners } = notificationCenter;
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
