import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, sizes } from '@/theme';
import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

/** A round button. `children` may add a badge over its corner. */
export function IconButton({
  icon,
  label,
  color = 'text',
  background = 'card',
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
