// Cards and the PIN.

export function beginCardRegistration(backend, language) {
  return backend.callFunction('beginCardRegistration', { language });
}

/** Returns the one-time token in a message from the hosted form, or null for any other message. */
export function parseCardToken(message) {
  try {
    const { type, token } = JSON.parse(message);
    return type === 'cardToken' ? token : null;
  } catch {
    return null;
  }
}

export function registerCard(backend, { registrationId, token }) {
  return backend.callFunction('registerCard', { registrationId, token });
}

export function setDefaultCard(backend, paymentMethodId) {
  return backend.callFunction('setDefaultCard', { paymentMethodId });
}

export function removeCard(backend, paymentMethodId) {
  return backend.callFunction('removeCard', { paymentMethodId });
}

export function verifyCurrentPin(backend, currentPin) {
  return backend.callFunction('verifyCurrentPin', { currentPin });
}

/** Replacing a PIN without `currentPin` needs a re-sign-in. */
export function setPin(backend, { pin, currentPin }) {
  return backend.callFunction('setPin', currentPin ? { pin, currentPin } : { pin });
}
