// The My page tab. A guest sees what an account offers, and the rows that need none.
import { useTranslation } from 'react-i18next';
import { Card, GroupLabel, IconButton, QueryState, Screen, ScreenHeader } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useLiveQuery } from '@/hooks/useSourceQuery';
import { getUserSource } from '@/services/users';
import { PointsCard } from '../orders/PointsCard';
import { AccountRows } from './AccountRows';
import { ActivityTiles } from './ActivityTiles';
import { BiometricOffer } from './BiometricOffer';
import { GuestWelcome } from './GuestWelcome';
import { ProfileSummary } from './ProfileSummary';
import { RouteRow } from './RouteRow';
import { ShopperRows } from './ShopperRows';

export function MyPageScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { userId, user } = useSession();
  const userQuery = useLiveQuery(userId ? getUserSource(userId) : null);
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  const header = user ? (
    <ScreenHeader>
      <ProfileSummary user={user} onPress={() => navigation.navigate('Profile')} />
      {settingsButton}
    </ScreenHeader>
  ) : (
    <ScreenHeader title={t('common:tabs.MyPage')} actions={settingsButton} />
  );

  return (
    <Screen header={header}>
      {!userId && <GuestWelcome />}
      {userId && !user && <QueryState query={userQuery}>{() => null}</QueryState>}
      {user && (
        <>
          <PointsCard
            action={{ label: t('myPage.history'), onPress: () => navigation.navigate('Points') }}
          />
          <ActivityTiles />
          <BiometricOffer />
          <ShopperRows user={user} />
        </>
      )}
      <GroupLabel title={t('myPage.support')} />
      <Card isList>
        <RouteRow
          routeName="Help"
          icon="help-buoy-outline"
          title={t('help.title')}
          subtitle={t('help.summary')}
        />
        <RouteRow
          routeName="About"
          icon="information-circle-outline"
          title={t('about.title')}
          subtitle={t('about.summary')}
        />
      </Card>
      {userId && <AccountRows />}
    </Screen>
  );
}
