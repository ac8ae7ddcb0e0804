import { StyleSheet, View } from 'react-native';
import { useIsTapGuardActive } from '@/hooks/useIsTapGuardActive';

/**
 * Ignores touches for a moment after it appears or `resetKey` changes, so the second tap of a
 * double tap does not press what the first one put under the finger.
 */
export function TapGuard({ resetKey, style, children }) {
  const isActive = useIsTapGuardActive(resetKey);
  return (
    <View collapsable={false} style={[style, isActive && styles.active]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ active: { pointerEvents: 'none' } });
