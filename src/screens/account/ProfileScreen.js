import { formatDestination, getSignInDestination } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { showToast } from '@/services/toast';
import { MAX_BAR_TEXT_SCALE } from '@/theme';
import { ProfileForm } from './ProfileForm';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const destination = getSignInDestination(useSession().user);

  function handleSaved() {
    showToast(t('profile.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('profile.title')}>
      {destination && (
        <Card isList>
          <ListRow
            icon="key-outline"
            maxScale={MAX_BAR_TEXT_SCALE}
            title={formatDestination(destination)}
            subtitle={t('profile.signsInWith')}
          />
        </Card>
      )}
      <ProfileForm submitLabel={t('common:save')} onSaved={handleSaved} />
    </Screen>
  );
}
