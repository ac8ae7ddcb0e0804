// The top of My page for a guest: the way to sign in, and why to.
import { useNavigation } from '@react-navigation/native';
import { APP_DISCOUNT_PERCENT, POINTS_ACCRUAL_PERCENT } from '@showcart/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, GroupLabel, ListRow } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { radius, spacing } from '@/theme';

const BENEFIT_ICONS = {
  savings: 'pricetag-outline',
  pin: 'keypad-outline',
  reminders: 'alarm-outline',
};

const RATES = { discountPercent: APP_DISCOUNT_PERCENT, pointsPercent: POINTS_ACCRUAL_PERCENT };

export function GuestWelcome() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const textOptions = { context: useSession().isLocked ? 'locked' : undefined };
  return (
    <>
      <LinearGradient
        colors={colors.headerGradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.card}
      >
        <AppText variant="title" color="onGradient">
          {t('guest.title', textOptions)}
        </AppText>
        <AppText color="onGradient">{t('guest.message', textOptions)}</AppText>
        <Button
          variant="onGradient"
          label={t('common:signIn')}
          style={styles.button}
          onPress={() => navigation.navigate('SignIn')}
        />
      </LinearGradient>
      <GroupLabel title={t('guest.benefits')} />
      <Card isList>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            icon={icon}
            title={t(`guest.${benefit}.title`, RATES)}
            subtitle={t(`guest.${benefit}.detail`)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 18, borderRadius: radius.card },
  button: { marginTop: spacing.md },
});
