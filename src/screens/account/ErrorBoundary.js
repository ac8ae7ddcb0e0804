// Reports a render error and offers a way back. Diagnostics are sent from here, outside the
// boundary, so that they still go out after a crash.
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useDiagnosticsSender } from '@/hooks/useDiagnosticsSender';
import { navigationRef } from '@/navigation/navigationRef';
import { recordDiagnosticError, recordScreenView } from '@/services/diagnostics';

// Without a state the navigator would reopen the deep link, which may be what crashed.
const HOME_NAVIGATION_STATE = { routes: [{ name: 'Tabs' }] };

function CrashScreen({ onRestart }) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.fill}>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), variant: 'primary', onPress: onRestart }}
      />
    </ScrollView>
  );
}

class RenderErrorCatcher extends Component {
  state = { hasError: false, screenName: null, navigationState: undefined };

  static getDerivedStateFromError() {
    // A screen that throws while it opens never reaches the navigator's state listener.
    const screenName = navigationRef.current?.getCurrentRoute()?.name;
    return { hasError: true, screenName, navigationState: HOME_NAVIGATION_STATE };
  }

  componentDidCatch() {
    if (this.state.screenName) recordScreenView(this.state.screenName);
    recordDiagnosticError('RENDER_ERROR');
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children(this.state.navigationState);
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

/** `children(initialState)` renders the navigator. The state is undefined before any crash. */
export function ErrorBoundary({ children }) {
  useDiagnosticsSender();
  return <RenderErrorCatcher>{children}</RenderErrorCatcher>;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
