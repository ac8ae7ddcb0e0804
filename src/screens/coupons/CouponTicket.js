// A coupon drawn as a ticket: its value above a perforation, and `children` below.
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { usePromotionText } from '@/hooks/usePromotionText';
import { radius, spacing } from '@/theme';

const NOTCH_SIZE = 18;

function Perforation() {
  const { colors } = useTheme();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];
  return (
    <Row aria-hidden style={styles.perforation}>
      <View style={notchStyle} />
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        </Svg>
      </View>
      <View style={notchStyle} />
    </Row>
  );
}

export function CouponConditions({ coupon }) {
  const { formatCouponConditions } = usePromotionText();
  return (
    <AppText variant="caption" color="textSecondary">
      {formatCouponConditions(coupon)}
    </AppText>
  );
}

export function CouponTicket({ coupon, badge, isInactive, children }) {
  const { colors } = useTheme();
  const { localizeField } = useFormat();
  const { formatCouponValue } = usePromotionText();
  const title = localizeField(coupon, 'title');
  return (
    <View role="group" aria-label={title} style={[styles.ticket, { backgroundColor: colors.card }]}>
      <Row isSpread isWrapping>
        <AppText variant="amount" color={isInactive ? 'textSecondary' : 'primary'}>
          {formatCouponValue(coupon)}
        </AppText>
        {badge}
      </Row>
      <AppText variant="bodyStrong">{title}</AppText>
      <Perforation />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
  perforation: { marginHorizontal: -spacing.lg - NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radius.round },
  line: { flex: 1 },
});
