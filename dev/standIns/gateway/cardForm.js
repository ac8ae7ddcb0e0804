// The hosted card form: serves the page, validates what it submits and issues a one-time token.
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { CARD_FORM_TEXT, renderCardFormPage } from './cardFormPage.js';
import { TEST_CARDS } from './testCards.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));
const FONT_PACKAGE_PATH = createRequire(import.meta.url).resolve('pretendard/package.json');
const FONT_DIRECTORY = path.join(path.dirname(FONT_PACKAGE_PATH), 'dist/web/static/woff2-subset');

function getLanguage(request) {
  return request.query.language === 'ko' ? 'ko' : 'en';
}

function findTestCard(number) {
  return Object.values(TEST_CARDS).find((card) => card.number === number);
}

function isFutureExpiry(expiry) {
  const [, month, year] = /^(0[1-9]|1[0-2])(\d\d)$/.exec(expiry) ?? [];
  return month !== undefined && Date.UTC(2000 + Number(year), Number(month)) > Date.now();
}

const FIELD_VALIDATORS = {
  number: (number) => findTestCard(number) !== undefined,
  expiry: isFutureExpiry,
  password: (password) => /^\d{2}$/.test(password),
  birthDate: (birthDate) => /^\d\d(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])$/.test(birthDate),
};

export function createCardFormRouter(ledger) {
  function submitForm(request, response) {
    const values = request.body ?? {};
    const { fields } = CARD_FORM_TEXT[getLanguage(request)];
    const errors = Object.entries(FIELD_VALIDATORS)
      .filter(([name, isValid]) => !isValid(values[name]))
      .map(([name]) => [name, fields[name].error]);
    if (errors.length > 0) return response.json({ errors: Object.fromEntries(errors) });
    const card = findTestCard(values.number);
    return response.json({ token: ledger.issueToken(request.query.registrationId, card) });
  }

  return express
    .Router()
    .get('/', (request, response) => response.send(renderCardFormPage(getLanguage(request))))
    .post('/', express.json(), submitForm)
    .use('/fonts', express.static(FONT_DIRECTORY))
    .use(express.static(PUBLIC_DIRECTORY));
}
