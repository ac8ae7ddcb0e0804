// The avatar, name and sign-in address at the top of My page.
import { formatDestination, getSignInDestination } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { MAX_BAR_TEXT_SCALE, radius, spacing } from '@/theme';

const AVATAR_SIZE = 60;

function Avatar({ name }) {
  const { colors } = useTheme();
  const [initial] = Array.from(name);
  if (!initial) return <IconTile icon="person" size={AVATAR_SIZE} isRound />;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryTint }]}>
      <AppText maxScale={MAX_BAR_TEXT_SCALE} variant="title" color="primary">
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

export function ProfileSummary({ user, onPress }) {
  const { t } = useTranslation('account');
  const isStacked = useIsStackedLayout();
  const destination = getSignInDestination(user);
  return (
    <Touchable accessibilityHint={t('profile.title')} style={styles.summary} onPress={onPress}>
      {!isStacked && <Avatar name={user.name} />}
      <View style={styles.text}>
        <AppText maxScale={MAX_BAR_TEXT_SCALE} variant="title" numberOfLines={2}>
          {user.name || t('myPage.addName')}
        </AppText>
        {destination && (
          <AppText
            maxScale={MAX_BAR_TEXT_SCALE}
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
          >
            {formatDestination(destination)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { flex: 1 },
});
