import { object, string } from 'yup';
import { idField, LANGUAGES, payRequestSchema, pinField } from '../domain/index.js';
import { removeCard, setDefaultCard } from './manageCards.js';
import { receiveGatewayWebhook } from './receiveGatewayWebhook.js';
import { beginCardRegistration, registerCard } from './registerCard.js';
import { setPin, verifyCurrentPin } from './setPin.js';
import { verifyPinAndPay } from './verifyPinAndPay.js';

const MAX_CARD_TOKEN_LENGTH = 1000;

const cardSchema = object({ paymentMethodId: idField });

export const callables = {
  beginCardRegistration: {
    access: 'shopper',
    schema: object({ language: string().oneOf(LANGUAGES).required() }),
    handle: beginCardRegistration,
  },
  registerCard: {
    access: 'shopper',
    schema: object({
      registrationId: idField,
      token: string().max(MAX_CARD_TOKEN_LENGTH).required(),
    }),
    handle: registerCard,
  },
  setDefaultCard: { access: 'shopper', schema: cardSchema, handle: setDefaultCard },
  removeCard: { access: 'shopper', schema: cardSchema, handle: removeCard },
  verifyCurrentPin: {
    access: 'shopper',
    schema: object({ currentPin: pinField }),
    handle: verifyCurrentPin,
  },
  setPin: {
    access: 'shopper',
    schema: object({ pin: pinField, currentPin: pinField.notRequired() }),
    handle: setPin,
  },
  verifyPinAndPay: {
    access: 'signedIn',
    schema: payRequestSchema,
    // Few large instances: each one is another writer of the hot stock document.
    // See docs/performance.md.
    options: { cpu: 4, memory: '2GiB', concurrency: 250, maxInstances: 5 },
    handle: verifyPinAndPay,
  },
};

export const webhooks = { receiveGatewayWebhook: { handle: receiveGatewayWebhook } };
