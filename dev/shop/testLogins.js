// The demo shop's accounts. Their sign-in codes are random and appear in the outbox.

export const TEST_PIN = '482913';

export const TEST_LOGINS = {
  mina: {
    email: 'mina@example.com',
    description: 'Shopper with a card, a PIN, orders and a taste for Living and Garden',
  },
  joon: {
    email: 'joon@example.com',
    description: 'Shopper with a card, a PIN and a taste for Digital and Sports',
  },
  operator: { email: 'operator@example.com', description: 'Operator of the back office' },
};
