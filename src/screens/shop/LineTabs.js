import { PRODUCT_LINES } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { sizes, spacing } from '@/theme';

/** Chooses a product line. A null `value` is both lines. */
export function LineTabs({ value, onChange }) {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.border }]}>
      {[null, ...PRODUCT_LINES].map((line) => (
        <Touchable
          key={String(line)}
          role="tab"
          aria-selected={line === value}
          style={[
            styles.tab,
            { borderColor: line === value ? colors.primary : colors.transparent },
          ]}
          onPress={() => onChange(line)}
        >
          <AppText
            variant="bodyStrong"
            align="center"
            color={line === value ? 'primary' : 'textSecondary'}
          >
            {t(`lines.${line ?? 'all'}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderBottomWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
  },
});
