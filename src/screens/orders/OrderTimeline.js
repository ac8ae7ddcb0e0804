import { FULFILMENT_STATUSES, ORDER_STATUSES } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Icon, OrderStatusBadge, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { spacing } from '@/theme';

const MARKERS = {
  reached: { name: 'checkmark-circle', color: 'primary' },
  upcoming: { name: 'ellipse-outline', color: 'controlBorder' },
  cancelled: { name: 'close-circle', color: 'textSecondary' },
  failed: { name: 'close-circle', color: 'error' },
};

/** The statuses reached, then those still to come. `time` is undefined for the latter. */
function listSteps(order) {
  const times = { ...order.statusTimes, pending: order.createdAt };
  const isAborted = order.status === 'cancelled' || order.status === 'failed';
  return ORDER_STATUSES.filter(
    (status) => times[status] || (!isAborted && FULFILMENT_STATUSES.includes(status)),
  ).map((status) => ({ status, time: times[status] }));
}

/** Half of the line that leads to `step`. It is blank at either end of the timeline. */
function Connector({ step }) {
  const { colors } = useTheme();
  const colorStyle = step && { backgroundColor: step.time ? colors.primary : colors.border };
  return <View style={[styles.connector, colorStyle]} />;
}

function TimelineStep({ step, nextStep, isFirst }) {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormat();
  const isStacked = useIsStackedLayout();
  const { status, time } = step;
  const marker = MARKERS[status] ?? (time ? MARKERS.reached : MARKERS.upcoming);
  return (
    <Row role="listitem" accessible gap={spacing.md}>
      <View style={styles.track}>
        <Connector step={isFirst ? null : step} />
        <View style={styles.marker}>
          <Icon size={22} {...marker} />
        </View>
        <Connector step={nextStep} />
      </View>
      <View style={[styles.text, !isStacked && styles.textRow]}>
        <AppText variant={time ? 'bodyStrong' : 'body'} color={time ? 'text' : 'textSecondary'}>
          {isFirst ? t('detail.placed') : t(`common:orderStatus.${status}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {time ? formatDate(time, 'dateTime') : t('detail.upcoming')}
        </AppText>
      </View>
    </Row>
  );
}

export function OrderTimeline({ order }) {
  const { t } = useTranslation('orders');
  const steps = listSteps(order);
  return (
    <Card>
      <Row isSpread isWrapping>
        <View style={styles.orderNumber}>
          <AppText variant="caption" color="textSecondary">
            {t('detail.orderNumber')}
          </AppText>
          <AppText variant="section" selectable>
            {order.orderNumber}
          </AppText>
        </View>
        <View role="status" aria-live="polite" accessible>
          <OrderStatusBadge status={order.status} />
        </View>
      </Row>
      <Divider />
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep
            key={step.status}
            step={step}
            nextStep={steps[index + 1]}
            isFirst={index === 0}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  orderNumber: { flexShrink: 1 },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  // The glyph has its own padding, which would leave a gap in the line.
  marker: { marginVertical: -3 },
  connector: { flex: 1, width: 2 },
  text: { flex: 1, paddingVertical: spacing.sm },
  textRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
