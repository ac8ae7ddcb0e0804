import { formatNumber } from '@showcart/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { radius, spacing } from '@/theme';

/** The signed-in shopper's balance and pending points. `action` is `{ label, onPress }`. */
export function PointsCard({ action }) {
  const { t } = useTranslation('orders');
  const { colors } = useTheme();
  const { pointsBalance, pointsPending } = useSession().user;
  return (
    <LinearGradient colors={colors.headerGradient} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View role="group" aria-label={t('points.balance')} style={styles.amounts}>
        <AppText variant="captionStrong" color="onGradient">
          {t('points.title')}
        </AppText>
        <AppText variant="amountLarge" color="onGradient">
          {formatNumber(pointsBalance)}
        </AppText>
        {pointsPending > 0 && (
          <AppText variant="captionStrong" color="onGradient">
            {t('points.pending', { points: formatNumber(pointsPending) })}
          </AppText>
        )}
      </View>
      {action && <Button variant="onGradient" isCompact {...action} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: 18,
    borderRadius: radius.card,
  },
  amounts: { flexShrink: 1 },
});
