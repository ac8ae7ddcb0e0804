import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row, SectionHeader, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useRecentSearches } from '@/hooks/useSearch';
import { radius, sizes, spacing } from '@/theme';

export function RecentSearches({ onSelect }) {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();
  const { searches, removeSearch, clearSearches } = useRecentSearches();
  if (searches.length === 0) return null;

  const chipStyle = [styles.chip, { backgroundColor: colors.card, borderColor: colors.border }];
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('search.recent')}
        action={{ label: t('search.clearRecent'), onPress: clearSearches }}
      />
      <Row isWrapping>
        {searches.map((text) => (
          <Row key={text} gap={0} style={chipStyle}>
            <Touchable style={styles.label} onPress={() => onSelect(text)}>
              <AppText variant="bodyStrong" numberOfLines={1}>
                {text}
              </AppText>
            </Touchable>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('search.removeRecent', { text })}
              onPress={() => removeSearch(text)}
            />
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  chip: { maxWidth: '100%', borderRadius: radius.round, borderWidth: 1 },
  label: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
  },
});
