// The message that carries a sign-in code, in each language.
import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '../domain/index.js';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const MESSAGE_BUILDERS = {
  en: (code) => ({
    subject: 'Your Showcart sign-in code',
    text: `Your Showcart code is ${code}. It works for ${LIFETIME_MINUTES} minutes. Never share it with anyone.`,
  }),
  ko: (code) => ({
    subject: '쇼카트 로그인 인증번호',
    text: `[쇼카트] 인증번호 [${code}] ${LIFETIME_MINUTES}분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`,
  }),
};

export function buildCodeMessage(code, language) {
  return MESSAGE_BUILDERS[language](code);
}
