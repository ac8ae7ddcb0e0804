import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { CardRegistration } from './CardRegistration';

export function AddCardScreen({ navigation }) {
  const { t } = useTranslation('payment');
  return (
    <Screen title={t('card.add')} isScrollable={false}>
      <CardRegistration onRegistered={navigation.goBack} />
    </Screen>
  );
}
