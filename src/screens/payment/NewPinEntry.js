// Choosing a PIN: the rules tick while it is typed, then it is entered a second time.
import { isAcceptablePin, isRepeatedPin, isSequentialPin } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Row } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { PinErrorText } from './PinEntry';
import { PinPad } from './PinPad';

function PinRule({ label, isMet }) {
  const color = isMet ? 'success' : 'textSecondary';
  return (
    <Row>
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} size={18} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

export function NewPinEntry({ error, isPending, onComplete }) {
  const { t } = useTranslation('payment');
  const { formatError } = useFormat();
  const [firstPin, setFirstPin] = useState(null);
  const [refusalKey, setRefusalKey] = useState(null);

  function handleFirstEntry(pin) {
    const isAcceptable = isAcceptablePin(pin);
    setRefusalKey(isAcceptable ? null : 'errors:PIN_TOO_SIMPLE');
    if (isAcceptable) setFirstPin(pin);
  }

  function handleSecondEntry(pin) {
    setFirstPin(null);
    if (pin === firstPin) onComplete(pin);
    else setRefusalKey('pin.mismatch');
  }

  function renderStatus(digits) {
    const pin = firstPin ?? digits;
    if (pin === '' && refusalKey) return <PinErrorText message={t(refusalKey)} />;
    if (pin === '' && error) return <PinErrorText message={formatError(error)} />;
    return (
      <View>
        <PinRule label={t('pin.ruleNotRepeated')} isMet={pin.length > 1 && !isRepeatedPin(pin)} />
        <PinRule
          label={t('pin.ruleNotSequential')}
          isMet={pin.length > 1 && !isSequentialPin(pin)}
        />
      </View>
    );
  }

  return (
    <PinPad
      title={t(firstPin ? 'pin.confirmTitle' : 'pin.chooseTitle')}
      subtitle={t('pin.chooseSubtitle')}
      isPending={isPending}
      renderStatus={renderStatus}
      onComplete={firstPin ? handleSecondEntry : handleFirstEntry}
    />
  );
}
