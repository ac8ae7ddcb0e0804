// The last group of My page: profile, sign-out and deletion.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, GroupLabel, ListRow } from '@/components';
import { useSession } from '@/context/SessionContext';
import { RouteRow } from './RouteRow';

function SignOutSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  // Not useAction, because signing out must work offline.
  const [error, setError] = useState(null);
  return (
    <ConfirmSheet
      title={t('signOut.question')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.title')}
      error={error}
      onConfirm={() => signOut('requested').catch(setError)}
      onClose={onClose}
    />
  );
}

export function AccountRows() {
  const { t } = useTranslation('account');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <GroupLabel title={t('myPage.account')} />
      <Card isList>
        <RouteRow routeName="Profile" icon="person-outline" title={t('profile.title')} />
        <ListRow
          icon="log-out-outline"
          title={t('signOut.title')}
          onPress={() => setIsSignOutOpen(true)}
        />
        <RouteRow
          routeName="DeleteAccount"
          icon="trash-outline"
          tone="error"
          title={t('deletion.title')}
        />
      </Card>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
