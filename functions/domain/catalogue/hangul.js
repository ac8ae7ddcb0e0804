// A Korean keyboard composes syllables key by key, so "소파" is typed as ㅅ, 소, 솦, 소파.

const FIRST_SYLLABLE_CODE = '가'.charCodeAt(0);

// The keys of each part of a syllable, in Unicode order. The first final is "no final".
const INITIAL_KEYS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWEL_KEYS =
  'ㅏ,ㅐ,ㅑ,ㅒ,ㅓ,ㅔ,ㅕ,ㅖ,ㅗ,ㅗㅏ,ㅗㅐ,ㅗㅣ,ㅛ,ㅜ,ㅜㅓ,ㅜㅔ,ㅜㅣ,ㅠ,ㅡ,ㅡㅣ,ㅣ'.split(',');
const FINAL_KEYS =
  ',ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ'.split(
    ',',
  );

function splitSyllable(syllable) {
  const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  return {
    initialIndex: Math.floor(offset / (VOWEL_KEYS.length * FINAL_KEYS.length)),
    vowelIndex: Math.floor(offset / FINAL_KEYS.length) % VOWEL_KEYS.length,
    finalIndex: offset % FINAL_KEYS.length,
  };
}

/** Replaces each syllable with the keys that type it: "화분" becomes "ㅎㅗㅏㅂㅜㄴ". */
export function toKeystrokes(text) {
  return text.replace(/[가-힣]/g, (syllable) => {
    const { initialIndex, vowelIndex, finalIndex } = splitSyllable(syllable);
    return INITIAL_KEYS[initialIndex] + VOWEL_KEYS[vowelIndex] + FINAL_KEYS[finalIndex];
  });
}

/**
 * Removes what the next key may change: a final consonant, which may start the next syllable
 * ("솦" becomes "소"), or else the last syllable, which may still grow ("가주" becomes "가").
 */
export function removeComposingPart(text) {
  return text.replace(/[가-힣]$/, (syllable) => {
    const { finalIndex } = splitSyllable(syllable);
    if (finalIndex === 0) return '';
    const shorterFinalIndex = FINAL_KEYS.indexOf(FINAL_KEYS[finalIndex].slice(0, -1));
    return String.fromCharCode(syllable.charCodeAt(0) - finalIndex + shorterFinalIndex);
  });
}

/** Removes trailing keys that form no syllable yet, the Cheonjiin keypad's dots included. */
export function removeTrailingJamo(text) {
  return text.replace(/[ㄱ-ㅣ\u318d\u119e\u11a2]+\s*$/, '');
}

export function endsWithHangul(text) {
  return /[가-힣]$/.test(text) || removeTrailingJamo(text) !== text;
}
