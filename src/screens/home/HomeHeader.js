import { useNavigation } from '@react-navigation/native';
import { formatClockTime } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row } from '@/components';
import { useClockValue } from '@/context/ClockContext';
import { useGreetingName } from '@/hooks/useGreetingName';
import { InboxButton } from '@/screens/account/InboxButton';
import { spacing } from '@/theme';

function getDayPeriod(now) {
  const clockTime = formatClockTime(now);
  if (clockTime < '05:00' || clockTime >= '18:00') return 'evening';
  return clockTime < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const name = useGreetingName();
  const greeting = t(`greeting.${useClockValue(getDayPeriod)}`);
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="caption" color="onGradient">
          {name ? t('greeting.withName', { greeting, name }) : greeting}
        </AppText>
        <AppText role="heading" variant="title" color="onGradient">
          {t('common:appName')}
        </AppText>
      </View>
      <IconButton
        icon="search"
        label={t('search')}
        color="onGradient"
        background="gradientControl"
        onPress={() => navigation.navigate('Search')}
      />
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  titles: { flex: 1 },
});
