import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone, normalizePhone, recipientSchema } from '@showcart/domain';

const SPELLINGS = [
  '010-2345-6789',
  '01023456789',
  '+82 10-2345-6789',
  '+82 010 2345 6789',
  ' 010.2345.6789 ',
  '(010) 2345–6789',
  '０１０-２３４５-６７８９',
  '\u202a+82 10-2345-6789\u202c',
];

for (const spelling of SPELLINGS) {
  test(`normalizePhone reads ${JSON.stringify(spelling)}`, () => {
    assert.equal(normalizePhone(spelling), '+821023456789');
  });
}

for (const text of ['010-2345', '010-2345-67', '', 'mina', null]) {
  test(`normalizePhone refuses ${JSON.stringify(text)}`, () => {
    assert.equal(normalizePhone(text), null);
  });
}

test('formatPhone shows a Korean number nationally', () => {
  assert.equal(formatPhone('+82 10-2345-6789'), '010-2345-6789');
});

const RECIPIENT = {
  name: ' Yuna ',
  phone: '010 2345 6789',
  address: { postalCode: '040 01', line1: '12 Example-ro' },
};

test('a recipient is cast to its clean form', () => {
  assert.deepEqual(recipientSchema.validateSync(RECIPIENT), {
    name: 'Yuna',
    phone: '+821023456789',
    address: { postalCode: '04001', line1: '12 Example-ro', line2: '' },
    message: '',
  });
});

test('a postal code in full-width digits is cast to ASCII', () => {
  const address = { ...RECIPIENT.address, postalCode: '０４００１' };
  assert.equal(recipientSchema.validateSync({ ...RECIPIENT, address }).address.postalCode, '04001');
});

test('decomposed Hangul is stored composed, as the security rules count it', () => {
  const { name } = recipientSchema.validateSync({ ...RECIPIENT, name: '한민아'.normalize('NFD') });
  assert.equal(name, '한민아');
});

for (const character of ['a', '🎁', '한'.normalize('NFD')]) {
  test(`a gift message holds exactly 100 of ${character}`, () => {
    assert.ok(recipientSchema.isValidSync({ ...RECIPIENT, message: character.repeat(100) }));
    assert.ok(!recipientSchema.isValidSync({ ...RECIPIENT, message: character.repeat(101) }));
  });
}
