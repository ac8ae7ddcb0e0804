import { useSession } from '@/context/SessionContext';
import { useLiveQuery } from './useSourceQuery';

const GUEST_QUERY = { data: [], error: null };

/** A live subcollection of the shopper's user document. It is empty for a guest. */
export function useOwnCollection(collectionName, constraints) {
  const { userId } = useSession();
  const query = useLiveQuery(
    userId ? { collection: `users/${userId}/${collectionName}`, ...constraints } : null,
  );
  return userId ? query : GUEST_QUERY;
}
