import { formatPhone, formatPostalAddress, MAX_ADDRESS_COUNT } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, QueryState, SavedEntryCard, Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useAddresses, useRemoveAddress, useSetDefaultAddress } from '@/hooks/useAddresses';

function AddressCard({ entry, onEdit }) {
  const { t } = useTranslation('checkout');
  const { user } = useSession();
  const makeDefault = useSetDefaultAddress();
  const removal = useRemoveAddress();
  const details = [
    formatPostalAddress(entry.address),
    formatPhone(entry.phone),
    entry.deliveryNote,
  ];
  return (
    <SavedEntryCard
      entryId={entry.id}
      icon="location-outline"
      title={`${entry.name} · ${entry.label}`}
      subtitle={details.filter(Boolean).join('\n')}
      isDefault={entry.id === user.defaultAddressId}
      makeDefault={makeDefault}
      removal={removal}
      removalTitle={t('address.removeTitle')}
      onEdit={onEdit}
    />
  );
}

export function AddressesScreen({ navigation }) {
  const { t } = useTranslation('checkout');
  const addressesQuery = useAddresses();
  const openEditor = (addressId) => navigation.navigate('AddressEdit', { addressId });

  function renderAddresses(addresses) {
    if (addresses.length === 0) {
      return (
        <EmptyState
          icon="location-outline"
          title={t('address.emptyTitle')}
          message={t('address.emptyMessage')}
        />
      );
    }
    return addresses.map((entry) => (
      <AddressCard key={entry.id} entry={entry} onEdit={() => openEditor(entry.id)} />
    ));
  }

  const footer =
    addressesQuery.data?.length >= MAX_ADDRESS_COUNT ? (
      <Notice message={t('errors:LIMIT_EXCEEDED')} />
    ) : (
      <Button icon="add" label={t('address.add')} onPress={openEditor} />
    );

  return (
    <Screen title={t('address.title')} footer={footer}>
      <QueryState query={addressesQuery}>{renderAddresses}</QueryState>
    </Screen>
  );
}
