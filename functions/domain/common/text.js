// Text rules that the clients and the server must agree on.

export const LANGUAGES = ['en', 'ko'];

/** Counts code points after composition, so a Hangul syllable or a basic emoji counts as one. */
export function countCharacters(text) {
  return Array.from(text.normalize('NFC')).length;
}

/** Returns `entity[field]` in `language`, or the untranslated value where there is none. */
export function localizeField(entity, field, language) {
  return entity.translations?.[language]?.[field] || entity[field];
}

/** Removes case, Latin accents, spacing and punctuation, for substring search. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
