import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { PinForm } from './PinForm';

export function PinScreen({ navigation, route }) {
  const { t } = useTranslation('payment');
  return (
    <Screen title={t('pin.title')}>
      <PinForm startsWithReset={route.params?.mode === 'reset'} onSaved={navigation.goBack} />
    </Screen>
  );
}
