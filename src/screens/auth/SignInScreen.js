// Sign in as a screen of its own. It closes once the shopper is signed in.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const notice = route.params?.notice;

  useEffect(() => {
    if (userId) navigation.goBack();
  }, [navigation, userId]);

  return (
    <Screen title={t('signIn')}>
      <SignInForm key={notice} initialNotice={notice} />
    </Screen>
  );
}
