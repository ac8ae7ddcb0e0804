import { toShopError } from '@showcart/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function from an error to its message. Operator wording overrides the app's. */
export function useErrorFormatter() {
  const { t } = useTranslation();
  return (error) => {
    const { code, details } = toShopError(error);
    const keys = [`shell:errors.${code}`, `errors:${code}`];
    return t(keys, { replace: details, context: details.reason });
  };
}
