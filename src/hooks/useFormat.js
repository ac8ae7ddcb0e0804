// Formatters bound to the current language.
import * as domain from '@showcart/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const RELATIVE_DAY_KEYS = { [-1]: 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

function createFormatters(t, language) {
  function formatDuration(durationMs) {
    const totalSeconds = Math.max(0, Math.ceil(durationMs / domain.SECOND_MS));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = totalSeconds % 60;
    if (hours > 0) return t('time.hoursMinutes', { hours, minutes });
    return t(minutes > 0 ? 'time.minutesSeconds' : 'time.seconds', { minutes, seconds });
  }

  /** "Today", "Tomorrow", "Yesterday", or the weekday and date. */
  function formatRelativeDay(time, todayKey) {
    const dayOffset = Math.floor((time - domain.getDayStart(todayKey)) / domain.DAY_MS);
    const key = RELATIVE_DAY_KEYS[dayOffset];
    return key ? t(key) : domain.formatDate(time, 'weekdayMonthDay', language);
  }

  function formatError(error) {
    const { code, details } = domain.toShopError(error);
    return t(`errors:${code}`, { count: details.attemptsLeft, context: details.reason });
  }

  return {
    language,
    formatDuration,
    formatRelativeDay,
    formatError,
    formatWon: (amount) => domain.formatWon(amount, language),
    formatDate: (time, style) => domain.formatDate(time, style, language),
    formatLastValidDay: (validTo) => domain.formatLastValidDay(validTo, language),
    formatIssuer: (issuer) => domain.getIssuerName(issuer, language),
    formatCard: ({ issuer, last4 }) =>
      `${domain.getIssuerName(issuer, language)} ••••\u00A0${last4}`,
    formatValidationMessage: (message) => t(message.key ?? message, message.values),
    localizeField: (entity, field) => domain.localizeField(entity, field, language),
  };
}

export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);
}
