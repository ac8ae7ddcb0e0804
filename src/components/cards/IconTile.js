import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from '../text/Icon';

/** `tone` is a colour token that has a tint: primary, success, warning, error or onAir. */
export function IconTile({ icon, tone = 'primary', size = 44, isRound }) {
  const { colors } = useTheme();
  const shapeStyle = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shapeStyle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
