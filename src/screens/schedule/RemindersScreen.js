// The shopper's reminders, and whether the phone will announce them.
import { useNavigation } from '@react-navigation/native';
import { findReminderSlot, formatClockTime, REMINDER_LEAD_MINUTES } from '@showcart/domain';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  Notice,
  QueryState,
  Screen,
} from '@/components';
import { useAdapters } from '@/context/AdaptersContext';
import { useSchedule } from '@/context/ScheduleContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useProduct } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useReminderActions } from '@/hooks/useReminderActions';
import {
  useActiveReminders,
  useNotificationPermission,
  useReminders,
  useRequestNotificationPermission,
} from '@/hooks/useReminders';
import { useSlot } from '@/hooks/useScheduleQueries';
import { openTab } from '@/navigation/navigationRef';
import { spacing } from '@/theme';
import { SlotList } from './SlotList';

function EnabledNotice() {
  const { t } = useTranslation('schedule');
  const { openExactAlarmSettings } = useAdapters().reminderService;
  const settingsAction = useAction(openExactAlarmSettings);
  const message = t('reminders.enabled', { minutes: REMINDER_LEAD_MINUTES });
  if (!openExactAlarmSettings) return <Notice message={message} />;
  // expo-notifications cannot tell whether exact alarms are allowed, so the offer stays.
  return (
    <Notice
      message={`${message} ${t('reminders.exactAlarmHint')}`}
      action={{ label: t('reminders.openExactAlarmSettings'), onPress: settingsAction.run }}
    />
  );
}

function DeliveryNotice() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { user } = useSession();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const permissionAction = useAction(permission === 'denied' ? openSettings : requestPermission);

  if (!user.notificationSettings.reminders) {
    const onPress = () => navigation.navigate('NotificationSettings');
    return (
      <Notice
        tone="warning"
        message={t('reminders.disabled')}
        action={{ label: t('reminders.changeSetting'), onPress }}
      />
    );
  }
  if (permission === undefined) return null;
  if (permission === 'granted') return <EnabledNotice />;
  const label = t(permission === 'denied' ? 'reminders.openSettings' : 'reminders.allow');
  return (
    <Notice
      tone="warning"
      message={t('reminders.refused')}
      action={{ label, onPress: permissionAction.run }}
    />
  );
}

function RemovedShowCard({ reminder }) {
  const { t } = useTranslation('schedule');
  const { formatDate, localizeField } = useFormat();
  const { data: product } = useProduct(reminder.productId);
  const { cancelReminder } = useReminderActions();
  const isScheduleLoading = useSlot(reminder.slotId).data === undefined;
  if (isScheduleLoading) return null;

  const airTime = `${formatDate(reminder.startAt, 'weekdayMonthDay')} ${formatClockTime(reminder.startAt)}`;
  return (
    <Card isList>
      <ListRow
        icon="notifications-off"
        tone="warning"
        title={product ? localizeField(product, 'name') : airTime}
        subtitle={t('slotMissing')}
        trailing={
          <IconButton
            icon="close"
            label={t('remind.cancel')}
            onPress={() => cancelReminder(reminder.slotId)}
          />
        }
      />
    </Card>
  );
}

function ReminderList({ reminders }) {
  const { t } = useTranslation('schedule');
  const { slotsById } = useSchedule();
  const airings = (useActiveReminders() ?? []).map(({ slot, product }) => ({
    slot,
    productId: product.id,
  }));
  const removedReminders = reminders.filter((reminder) => !findReminderSlot(reminder, slotsById));

  if (airings.length + removedReminders.length === 0) {
    return (
      <EmptyState
        icon="alarm-outline"
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage', { minutes: REMINDER_LEAD_MINUTES })}
        action={{ label: t('common:seeSchedule'), onPress: () => openTab('Schedule') }}
      />
    );
  }
  const header = (
    <View style={styles.inset}>
      <DeliveryNotice />
      {removedReminders.map((reminder) => (
        <RemovedShowCard key={reminder.id} reminder={reminder} />
      ))}
    </View>
  );
  return <SlotList airings={airings} hasDayLabels ListHeaderComponent={header} />;
}

export function RemindersScreen() {
  const { t } = useTranslation('schedule');
  return (
    <Screen title={t('reminders.title')} isScrollable={false}>
      <QueryState query={useReminders()} skeleton={<ListSkeleton style={styles.inset} />}>
        {(reminders) => <ReminderList reminders={reminders} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
