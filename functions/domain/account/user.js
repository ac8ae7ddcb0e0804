// The user document: its initial state, its profile fields and its retention after deletion.
import { object } from 'yup';
import { personNameField, phoneField } from '../common/fields.js';

export const PURGE_DELAY_DAYS = 5;

export const profileSchema = object({ name: personNameField, phone: phoneField });

/** The proved address that signs `user` in. Null for a provider account that has none. */
export function getSignInDestination(user) {
  return user.email ?? user.signInPhone;
}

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
