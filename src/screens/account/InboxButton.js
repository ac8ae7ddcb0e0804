// Home's bell, with the number of unread messages.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { MAX_EXACT_UNREAD_COUNT, useUnreadCount } from '@/hooks/useInbox';
import { radius, spacing, typography } from '@/theme';

export function InboxButton() {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const countText =
    unreadCount > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : unreadCount;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('inbox.withUnread', { countText }) : t('inbox.title')}
      color="onGradient"
      background="gradientControl"
      onPress={() => navigation.navigate('Inbox')}
    >
      {unreadCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.onGradient }]}>
          <AppText color="brand" allowFontScaling={false} style={typography.badge}>
            {countText}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
});
