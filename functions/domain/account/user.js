// The initial state of a user document.

export function buildUser({ userId, email = null, signInPhone = null, now }) {
  return {
    authSubject: userId,
    email,
    signInPhone,
    name: '',
    phone: signInPhone ?? '',
    defaultAddressId: null,
    biometricEnabled: false,
    preferredCategories: [],
    isSurveyOffered: false,
    notificationSettings: { reminders: true, orders: true, answers: true, points: true },
    pointsBalance: 0,
    pointsPending: 0,
    pinStatus: null,
    openOrderId: null,
    createdAt: now,
    deletionRequestedAt: null,
  };
}
