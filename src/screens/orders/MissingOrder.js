import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function MissingOrder() {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cube-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
      action={{ label: t('showAll'), onPress: () => navigation.popTo('Orders') }}
    />
  );
}
