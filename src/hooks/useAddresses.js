// The address book.
import { useAdapters } from '@/context/AdaptersContext';
import { useClock } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { removeAddress, saveAddress } from '@/services/addresses';
import { createRandomId } from '@/services/ids';
import { updateUser } from '@/services/users';
import { useAction } from './useAction';
import { useOwnCollection } from './useOwnCollection';

export function useAddresses() {
  return useOwnCollection('addresses', { orderBy: [['createdAt', 'asc']] });
}

/** An entry without an `id` is new. The first entry becomes the default. */
export function useSaveAddress(onSaved) {
  const { backend } = useAdapters();
  const { user } = useSession();
  const clock = useClock();
  return useAction(
    async (entry) => {
      const defaults = {
        id: createRandomId(),
        createdAt: clock.getNow(),
        isDefault: user.defaultAddressId === null,
      };
      await saveAddress(backend, user.id, { ...defaults, ...entry });
      onSaved?.();
    },
    { isErrorInline: true },
  );
}

export function useSetDefaultAddress() {
  const { backend } = useAdapters();
  const { userId } = useSession();
  return useAction((defaultAddressId) => updateUser(backend, userId, { defaultAddressId }));
}

export function useRemoveAddress() {
  const { backend } = useAdapters();
  const { user } = useSession();
  const { data: addresses } = useAddresses();
  return useAction((addressId) => {
    const firstOtherId = addresses.find((entry) => entry.id !== addressId)?.id ?? null;
    const nextDefaultId =
      addressId === user.defaultAddressId ? firstOtherId : user.defaultAddressId;
    return removeAddress(backend, user.id, { addressId, nextDefaultId });
  });
}
