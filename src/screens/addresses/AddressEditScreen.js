import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components';
import { useAddresses } from '@/hooks/useAddresses';
import { AddressForm } from './AddressForm';

export function AddressEditScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const addressesQuery = useAddresses();
  const addressId = route.params?.addressId;
  return (
    <Screen title={t(addressId ? 'address.edit' : 'address.add')}>
      <QueryState query={addressesQuery}>
        {(addresses) => (
          <AddressForm
            entry={addresses.find((entry) => entry.id === addressId)}
            submitLabel={t('common:save')}
            onSaved={navigation.goBack}
          />
        )}
      </QueryState>
    </Screen>
  );
}
