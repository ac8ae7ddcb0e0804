import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProductImage, Row, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { radius, shadows, spacing } from '@/theme';

/** One answer of the survey. A category without a product photo shows its icon. */
export function CategoryTile({ category, isSelected, onPress }) {
  const { colors } = useTheme();
  const { localizeField } = useFormat();
  const name = localizeField(category, 'name');
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.primary : colors.card,
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      style={[styles.tile, colorStyle]}
      onPress={onPress}
    >
      {category.image ? (
        <ProductImage uri={category.image} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.iconCover, { backgroundColor: colors.primaryTint }]}>
          <Icon name={category.icon} size={36} color="primary" />
        </View>
      )}
      <Row style={styles.label}>
        <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'} isFlexible>
          {name}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'controlBorder'}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    boxShadow: shadows.card,
  },
  cover: { aspectRatio: 1.7, borderRadius: radius.button },
  iconCover: { alignItems: 'center', justifyContent: 'center' },
  label: { padding: spacing.sm },
});
