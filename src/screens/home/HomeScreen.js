// Home: the banner on a gradient, under a rounded body with the shortcuts and the rails.
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { BiometricOffer } from '@/screens/account/BiometricOffer';
import { HomeRails } from '@/screens/recommendations/HomeRails';
import { radius, spacing } from '@/theme';
import { Banner } from './Banner';
import { DueReminders } from './DueReminders';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

const GRADIENT_GEOMETRY = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 }, locations: [0, 0.5] };

function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function HomeScreen() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen header={null} isScrollable={false}>
      <LightStatusBar />
      {/* The gradient does not scroll, so it stays behind the light status bar. */}
      <LinearGradient
        colors={colors.headerGradient}
        style={[styles.gradient, { paddingTop: top }]}
        {...GRADIENT_GEOMETRY}
      >
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
          <HomeHeader />
          <Banner />
          <View style={[styles.body, { backgroundColor: colors.background }]}>
            <DueReminders />
            <Shortcuts />
            <HomeRails />
            <BiometricOffer />
          </View>
        </ScrollView>
      </LinearGradient>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1 },
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
