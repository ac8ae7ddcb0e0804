import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '@/components';
import { sizes, spacing } from '@/theme';

export function Checkbox({ label, hasVisibleLabel, isChecked, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.checkbox}
      {...props}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={28}
        color={isChecked ? 'primary' : 'controlBorder'}
      />
      {hasVisibleLabel && <AppText variant="bodyStrong">{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
  },
});
