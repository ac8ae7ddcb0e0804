// The stack over the tabs, and the components that work across screens.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToastHost } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { AccountHost } from '@/screens/account/AccountHost';
import { PurchaseHost } from '@/screens/checkout/PurchaseHost';
import { ReminderHost } from '@/screens/schedule/ReminderHost';
import { navigationRef } from './navigationRef';
import { LINKING_CONFIG, STACK_ROUTES } from './routes';
import { SignInGate } from './SignInGate';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const linking = { prefixes: [createURL('/')], config: LINKING_CONFIG };

function buildNavigationTheme(isDark, { primary, background, card, text, border }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
}

function renderSignInGate({ children }) {
  return <SignInGate>{children}</SignInGate>;
}

/** `initialState`, if given, replaces the deep link that opened the app. */
export function RootNavigator({ initialState }) {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const theme = useMemo(() => buildNavigationTheme(isDark, colors), [isDark, colors]);
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={handleReady}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name, component, options, requiresSignIn }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            layout={requiresSignIn ? renderSignInGate : undefined}
          />
        ))}
      </Stack.Navigator>
      {isReady && (
        <>
          <AccountHost />
          <PurchaseHost />
          <ReminderHost />
        </>
      )}
      <ToastHost />
    </NavigationContainer>
  );
}
