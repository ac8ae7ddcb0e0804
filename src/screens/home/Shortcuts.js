import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Touchable } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, spacing, tileGradients } from '@/theme';

const SHORTCUTS = [
  { routeName: 'Coupons', icon: 'ticket', gradient: tileGradients.pink },
  { routeName: 'CardBenefits', icon: 'card', gradient: tileGradients.blue },
  { routeName: 'Reminders', icon: 'alarm', gradient: tileGradients.orange },
  { routeName: 'Orders', icon: 'cube', gradient: tileGradients.green },
];
const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function Shortcuts() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const width = useIsStackedLayout() ? '50%' : '25%';
  return (
    <Card style={styles.card}>
      {SHORTCUTS.map(({ routeName, icon, gradient }) => (
        <Touchable
          key={routeName}
          style={[styles.shortcut, { width }]}
          onPress={() => navigation.navigate(routeName)}
        >
          <LinearGradient colors={gradient} style={styles.tile} {...DIAGONAL}>
            <Icon name={icon} size={22} color="onGradient" />
          </LinearGradient>
          <AppText variant="captionStrong" align="center">
            {t(`shortcuts.${routeName}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  shortcut: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
  tile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
