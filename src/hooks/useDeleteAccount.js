import { ErrorCode } from '@showcart/domain';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from './useAction';

/** The action takes `{ pin }`, or `{}` after a re-sign-in. */
export function useDeleteAccount() {
  const { authService } = useAdapters();
  const { signOut } = useSession();

  async function deleteAccount(proof) {
    try {
      await authService.requestDeletion(proof);
    } catch (error) {
      // An earlier request succeeded, and its response was lost.
      if (error.code !== ErrorCode.ACCOUNT_DELETED) throw error;
    }
    await signOut('deleted');
  }

  return useAction(deleteAccount, { isErrorInline: true });
}
