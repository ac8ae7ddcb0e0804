// The only cards that the stand-in gateway accepts. `behaviour` decides each charge.

export const TEST_CARDS = {
  approves: {
    number: '9400000000004821',
    issuer: 'shinhan',
    cardBrand: 'Visa',
    behaviour: 'approve',
    label: { en: 'Approves', ko: '승인돼요' },
  },
  declines: {
    number: '9400000000000002',
    issuer: 'samsung',
    cardBrand: 'Mastercard',
    behaviour: 'decline',
    label: { en: 'Declines', ko: '거절돼요' },
  },
  answersLate: {
    number: '9400000000003155',
    issuer: 'lotte',
    cardBrand: 'Visa',
    behaviour: 'approveLate',
    label: { en: 'Answers late', ko: '늦게 승인돼요' },
  },
  neverAnswers: {
    number: '9400000000009995',
    issuer: 'hana',
    cardBrand: 'Visa',
    behaviour: 'hang',
    label: { en: 'Never answers', ko: '응답이 없어요' },
  },
  kb: {
    number: '9400000000007305',
    issuer: 'kb',
    cardBrand: 'Mastercard',
    behaviour: 'approve',
    label: { en: 'Also works', ko: '승인돼요' },
  },
  hyundai: {
    number: '9400000000001160',
    issuer: 'hyundai',
    cardBrand: 'Mastercard',
    behaviour: 'approve',
    label: { en: 'Also works', ko: '승인돼요' },
  },
};

/** The hosted form's fields, filled in for `card`. */
export function buildCardFormValues(card) {
  const expiryYear = (new Date().getFullYear() + 3) % 100;
  return { number: card.number, expiry: `12${expiryYear}`, password: '00', birthDate: '700101' };
}
