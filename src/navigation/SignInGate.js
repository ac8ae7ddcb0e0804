import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useLiveQuery } from '@/hooks/useSourceQuery';
import { SignInForm } from '@/screens/auth/SignInForm';
import { getUserSource } from '@/services/users';

function UserLoadingState({ userId }) {
  return <QueryState query={useLiveQuery(getUserSource(userId))}>{() => null}</QueryState>;
}

/** Shows Sign in in place of a screen, so the route and its parameters survive signing in. */
export function SignInGate({ children }) {
  const { t } = useTranslation();
  const { userId, user } = useSession();
  if (user) return children;
  return userId ? (
    <Screen title={t('appName')}>
      <UserLoadingState userId={userId} />
    </Screen>
  ) : (
    <Screen title={t('signIn')}>
      <SignInForm />
    </Screen>
  );
}
