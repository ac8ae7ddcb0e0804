import { Pressable, StyleSheet } from 'react-native';

/** The base of every control. `onPress` receives no event, so an action can be passed directly. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
