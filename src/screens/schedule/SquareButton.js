import { StyleSheet } from 'react-native';
import { IconButton } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { radius } from '@/theme';

/** An outlined icon button in the shape of the Buy button beside it. */
export function SquareButton({ isFilled, ...buttonProps }) {
  const { colors } = useTheme();
  return (
    <IconButton
      color={isFilled ? 'onPrimary' : 'primary'}
      background={isFilled ? 'primary' : 'transparent'}
      style={[styles.button, { borderColor: colors.primary }]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.button, borderWidth: 1 } });
