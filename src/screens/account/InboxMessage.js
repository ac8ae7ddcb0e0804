// One inbox message. Pressing it marks it read and opens its subject.
import { useNavigation } from '@react-navigation/native';
import { formatClockTime } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, IconTile, ProductImage, Row, Touchable } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useTodayKey } from '@/hooks/useTime';
import { spacing } from '@/theme';

const THUMBNAIL_SIZE = 60;

// The other types are about a product, and show its photo.
const ICON_TILES = {
  pointsCredited: { icon: 'sparkles-outline' },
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

function Thumbnail({ type, product }) {
  if (product) return <ProductImage uri={product.images[0]} size={THUMBNAIL_SIZE} />;
  return <IconTile {...ICON_TILES[type]} size={THUMBNAIL_SIZE} />;
}

export function InboxMessage({ message, onRead }) {
  const { t } = useTranslation('account', { keyPrefix: 'inbox' });
  const { formatRelativeDay, localizeField } = useFormat();
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const isStacked = useIsStackedLayout();
  const { type, values, isRead, createdAt } = message;
  const { product, status, otherItemCount } = values;
  const subjectRoute = getSubjectRoute(message);
  // A newer server may send a type that this version of the app does not know.
  if (!subjectRoute) return null;

  const title = t(`${type}.${status ?? 'title'}`, values);
  const body = t(`${type}.body`, {
    productName: product && localizeField(product, 'name'),
    otherItemCount,
    context: otherItemCount > 0 ? 'more' : undefined,
  });

  function openMessage() {
    if (!isRead) onRead(message);
    navigation.navigate(...subjectRoute);
  }

  return (
    <Touchable onPress={openMessage}>
      <Card style={styles.card}>
        {!isStacked && <Thumbnail type={type} product={product} />}
        <View style={styles.text}>
          <Row isSpread>
            <AppText variant="bodyStrong">{title}</AppText>
            {!isRead && <Badge tone="primary" label={t('unread')} />}
          </Row>
          <AppText variant="caption">{body}</AppText>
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
