import { FULFILMENT_STATUSES } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StepProgress } from './StepProgress';

/** Renders nothing for a pending, failed or cancelled order. */
export function OrderProgress({ status }) {
  const { t } = useTranslation();
  const currentIndex = FULFILMENT_STATUSES.indexOf(status);
  if (currentIndex === -1) return null;
  const labels = FULFILMENT_STATUSES.map((stepStatus) => t(`orderStatus.${stepStatus}`));
  return <StepProgress labels={labels} currentIndex={currentIndex} />;
}
