import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, Pill, Row, Stepper } from '@/components';
import { useFormat } from '@/hooks/useFormat';

/** Returns a function that gives an option's label with its extra price, or with "Sold out". */
export function useOptionFormatter() {
  const { t } = useTranslation();
  const { formatWon, localizeField } = useFormat();
  return (option) => {
    const label = localizeField(option, 'label');
    if (option.isSoldOut) return `${label} · ${t('productStatus.soldOut')}`;
    return option.extraPrice > 0 ? `${label} +${formatWon(option.extraPrice)}` : label;
  };
}

export function ProductOptions({ line, onOptionChange, onQuantityChange }) {
  const { t } = useTranslation('product');
  const formatOption = useOptionFormatter();
  const { options } = line.product;
  return (
    <Card>
      {options.length > 0 && (
        <>
          <AppText variant="bodyStrong">{t('options')}</AppText>
          <Row isWrapping role="radiogroup" aria-label={t('options')}>
            {options.map((option) => (
              <Pill
                key={option.id}
                label={formatOption(option)}
                isSelected={option.id === line.optionId}
                disabled={option.isSoldOut}
                onPress={() => onOptionChange(option.id)}
              />
            ))}
          </Row>
          <Divider />
        </>
      )}
      <Row isSpread>
        <AppText variant="bodyStrong">{t('common:quantity')}</AppText>
        <Stepper quantity={line.quantity} onChange={onQuantityChange} />
      </Row>
    </Card>
  );
}
