import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from './useAction';

/** Signs a guest in through the identity provider. For a shopper it is a re-sign-in. */
export function useProviderSignIn({ onSignedIn }) {
  const { authService, identityProvider } = useAdapters();
  const { userId } = useSession();

  const signInAction = useAction(
    async () => {
      const providerToken = await identityProvider.requestToken();
      if (!providerToken) return;
      if (userId) await authService.reSignInWithProvider(providerToken);
      else await authService.signInWithProvider(providerToken);
      await onSignedIn?.();
    },
    { isErrorInline: true },
  );

  const isOffered = Boolean(identityProvider) && (!userId || authService.isProviderLinked());
  return { providerName: isOffered ? identityProvider.name : null, signInAction };
}
