// Which reminders reach the phone, and which messages the server writes to the inbox.
import { useTranslation } from 'react-i18next';
import { AppText, Card, GroupLabel, Screen } from '@/components';
import { useNotificationSetting } from '@/hooks/useProfile';
import { RouteRow } from './RouteRow';
import { SwitchRow } from './SwitchRow';

function TopicRow({ topic, icon }) {
  const { t } = useTranslation('account', { keyPrefix: `notifications.${topic}` });
  const { isEnabled, setEnabled } = useNotificationSetting(topic);
  return (
    <SwitchRow
      icon={icon}
      title={t('title')}
      subtitle={t('detail')}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('myPage.notificationSettings')}>
      <GroupLabel title={t('notifications.onPhone')} />
      <Card isList>
        <TopicRow topic="reminders" icon="alarm-outline" />
        <RouteRow routeName="Reminders" icon="tv-outline" title={t('notifications.myReminders')} />
      </Card>
      <GroupLabel title={t('notifications.inInbox')} />
      <Card isList>
        <TopicRow topic="orders" icon="cube-outline" />
        <TopicRow topic="answers" icon="chatbubble-ellipses-outline" />
        <TopicRow topic="points" icon="sparkles-outline" />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('notifications.note')}
      </AppText>
    </Screen>
  );
}
