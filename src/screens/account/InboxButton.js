// Home's bell, with a dot while a message is unread.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components';
import { useHasUnreadMessages } from '@/hooks/useInbox';
import { radius, tileGradients } from '@/theme';

export function InboxButton() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const hasUnread = useHasUnreadMessages();
  return (
    <IconButton
      icon={hasUnread ? 'notifications' : 'notifications-outline'}
      label={t(hasUnread ? 'inbox.withUnread' : 'inbox.title')}
      color="onGradient"
      background="gradientControl"
      onPress={() => navigation.navigate('Inbox')}
    >
      {hasUnread && <View style={styles.dot} />}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: tileGradients.orange[0],
  },
});
