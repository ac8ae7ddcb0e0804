// One inbox message. Pressing it marks it read and opens its subject.
import { useNavigation } from '@react-navigation/native';
import { formatClockTime } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, IconTile, Row, Touchable } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useTodayKey } from '@/hooks/useTime';
import { spacing } from '@/theme';

// Keyed by the message's type or, for an order update, by the order's status.
const ICON_TILES = {
  paid: { icon: 'card-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  preparing: { icon: 'cube-outline' },
  shipped: { icon: 'car-outline' },
  delivered: { icon: 'home-outline', tone: 'success' },
  cancelled: { icon: 'arrow-undo-outline', tone: 'warning' },
  pointsCredited: { icon: 'sparkles-outline' },
  inquiryAnswered: { icon: 'chatbubble-ellipses-outline' },
  pinChanged: { icon: 'shield-checkmark-outline', tone: 'warning' },
};

function getSubjectRoute({ type, subjectId }) {
  return {
    orderStatus: ['OrderDetail', { orderId: subjectId }],
    pointsCredited: ['Points'],
    inquiryAnswered: ['Inquiry', { inquiryId: subjectId }],
    pinChanged: ['PaymentMethods'],
  }[type];
}

export function InboxMessage({ message, onRead }) {
  const { t } = useTranslation('account', { keyPrefix: 'inbox' });
  const { formatRelativeDay, localizeField } = useFormat();
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const isStacked = useIsStackedLayout();
  const { type, values, isRead, createdAt } = message;
  const kind = type === 'orderStatus' ? values.status : type;
  // A newer server may send a kind that this version of the app does not know.
  if (!ICON_TILES[kind]) return null;
  const textValues = {
    ...values,
    product: values.product && localizeField(values.product, 'name'),
  };

  function openMessage() {
    if (!isRead) onRead(message);
    navigation.navigate(...getSubjectRoute(message));
  }

  return (
    <Touchable onPress={openMessage}>
      <Card style={styles.card}>
        {!isStacked && <IconTile {...ICON_TILES[kind]} />}
        <View style={styles.text}>
          <Row isSpread>
            <AppText variant="bodyStrong">{t(`${kind}.title`, textValues)}</AppText>
            {!isRead && <Badge tone="primary" label={t('unread')} />}
          </Row>
          <AppText variant="caption">{t(`${kind}.body`, textValues)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRelativeDay(createdAt, todayKey)} {formatClockTime(createdAt)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
