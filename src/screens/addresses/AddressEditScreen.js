import { useTranslation } from 'react-i18next';
import { FormSkeleton, QueryState, Screen } from '@/components';
import { useAddresses } from '@/hooks/useAddresses';
import { AddressForm } from './AddressForm';

export function AddressEditScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const addressesQuery = useAddresses();
  const addressId = route.params?.addressId;
  const entry = addressesQuery.data?.find(({ id }) => id === addressId);
  const isEditing = addressesQuery.data ? Boolean(entry) : Boolean(addressId);
  return (
    <Screen title={t(isEditing ? 'address.edit' : 'address.add')}>
      <QueryState query={addressesQuery} skeleton={<FormSkeleton />}>
        {() => (
          <AddressForm entry={entry} submitLabel={t('common:save')} onSaved={navigation.goBack} />
        )}
      </QueryState>
    </Screen>
  );
}
