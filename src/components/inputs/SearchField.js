import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useTypography } from '@/hooks/useTextScale';
import { MAX_BAR_TEXT_SCALE, radius, sizes, spacing } from '@/theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../text/Icon';

const MAX_QUERY_LENGTH = 60;

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { style, maxFontSizeMultiplier } = useTypography('body', MAX_BAR_TEXT_SCALE);
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.primary }]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[
          styles.input,
          { fontFamily: style.fontFamily, fontSize: style.fontSize, color: colors.text },
        ]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
