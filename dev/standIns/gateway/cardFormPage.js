// The hosted card form's markup, in English and Korean.
import { getIssuerName } from '@showcart/domain';
import { escape } from 'es-toolkit';
import { buildCardFormValues, TEST_CARDS } from './testCards.js';

export const CARD_FORM_TEXT = {
  en: {
    title: 'Card details',
    badge: 'Test mode',
    testCards: 'Tap a test card to fill in the form',
    submit: 'Register card',
    submitError: 'We could not register the card. Please try again.',
    note: 'Showcart never sees or stores your card number.',
    fields: {
      number: { label: 'Card number', error: 'Enter the number of one of the test cards.' },
      expiry: { label: 'Expiry date', error: 'Enter a future month and year.' },
      password: {
        label: 'Card password',
        hint: 'First 2 digits',
        error: 'Enter the first 2 digits.',
      },
      birthDate: { label: 'Date of birth', error: 'Enter 6 digits, such as 700131.' },
    },
  },
  ko: {
    title: '카드 정보',
    badge: '테스트 모드',
    testCards: '테스트 카드를 누르면 자동으로 입력돼요',
    submit: '카드 등록',
    submitError: '카드를 등록하지 못했어요. 다시 시도해 주세요.',
    note: '쇼카트는 카드 번호를 보거나 저장하지 않아요.',
    fields: {
      number: { label: '카드 번호', error: '테스트 카드의 번호를 입력해 주세요.' },
      expiry: { label: '유효기간', error: '유효기간을 확인해 주세요.' },
      password: { label: '카드 비밀번호', hint: '앞 2자리', error: '앞 2자리를 입력해 주세요.' },
      birthDate: { label: '생년월일', error: '700131처럼 6자리로 입력해 주세요.' },
    },
  },
};

// In a mask, "0" stands for a digit.
const FIELDS = [
  { name: 'number', mask: '0000 0000 0000 0000', placeholder: '0000 0000 0000 0000' },
  { name: 'expiry', mask: '00/00', placeholder: 'MM/YY' },
  { name: 'password', mask: '00', type: 'password' },
  { name: 'birthDate', mask: '000000', placeholder: 'YYMMDD' },
];

function renderTestCard(card, language) {
  const values = escape(JSON.stringify(buildCardFormValues(card)));
  return `
    <button type="button" class="test-card ${card.behaviour}" aria-pressed="false" data-values="${values}">
      <strong>${card.label[language]}</strong>
      <span>${getIssuerName(card.issuer, language)} ${card.number.slice(-4)}</span>
    </button>`;
}

function renderField({ name, mask, placeholder, type = 'text' }, { label, hint }) {
  return `
    <div class="field ${name}">
      <label for="${name}">${label}</label>
      <input id="${name}" name="${name}" type="${type}" inputmode="numeric" autocomplete="off"
        placeholder="${hint ?? placeholder}" data-mask="${mask}" aria-describedby="${name}-error">
      <p id="${name}-error" class="error"></p>
    </div>`;
}

export function renderCardFormPage(language) {
  const text = CARD_FORM_TEXT[language];
  const testCards = Object.values(TEST_CARDS).map((card) => renderTestCard(card, language));
  const fields = FIELDS.map((field) => renderField(field, text.fields[field.name]));
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${text.title}</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/card-form/form.css">
  </head>
  <body>
    <main>
      <header><h1>${text.title}</h1><span class="badge">${text.badge}</span></header>
      <form novalidate hidden>
        <fieldset>
          <legend>${text.testCards}</legend>
          <div class="grid">${testCards.join('')}</div>
        </fieldset>
        <div class="grid panel">${fields.join('')}</div>
        <p class="note">${text.note}</p>
        <footer>
          <p id="submit-error" class="error" role="alert" hidden>${text.submitError}</p>
          <button type="submit">${text.submit}</button>
        </footer>
      </form>
    </main>
    <script src="/card-form/form.js"></script>
  </body>
</html>`;
}
