// Shows the pages only while `operators/{uid}` exists. The rules and the server enforce the same.
import { Button } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../appModules.js';
import { useServerStatus } from '../hooks/useServerStatus.js';
import { useServices } from '../hooks/useServices.js';
import { useLiveQuery } from '../hooks/useSourceQuery.js';
import { CrashPage } from './CrashPage.jsx';
import { EntryCard } from './EntryCard.jsx';
import { Layout } from './Layout.jsx';
import { LoadingPage } from './LoadingPage.jsx';
import { SignInPage } from './SignInPage.jsx';

/** Returns the user's id, null for a guest, or undefined while the session is being restored. */
function useUserId() {
  const { authService, queryClient } = useServices();
  const [userId, setUserId] = useState();
  useEffect(
    () =>
      authService.watchUserId((nextUserId) => {
        queryClient.clear();
        setUserId(nextUserId);
      }),
    [authService, queryClient],
  );
  return userId;
}

function SignedInGate({ userId }) {
  const { t } = useTranslation('shell');
  const { authService } = useServices();
  const isOnline = useIsOnline();
  const { data: operator, error } = useLiveQuery({ document: `operators/${userId}` });
  // No page opens before the server's clock is known, since the computer's may be wrong.
  const { isFetched: hasClock } = useServerStatus();
  const isLoading = operator === undefined || !hasClock;

  if (error) return <CrashPage />;
  if (isLoading && !isOnline) {
    return <EntryCard title={t('common:offline.title')} message={t('common:offline.message')} />;
  }
  if (isLoading) return <LoadingPage />;
  if (operator) return <Layout operator={operator} />;
  return (
    <EntryCard title={t('noRole.title')} message={t('noRole.message')}>
      <Button onClick={authService.signOut}>{t('signOut')}</Button>
    </EntryCard>
  );
}

export function RoleGate() {
  const userId = useUserId();
  if (userId === undefined) return <LoadingPage />;
  return userId ? <SignedInGate key={userId} userId={userId} /> : <SignInPage />;
}
