import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '@/components';
import { radius, spacing } from '@/theme';

const APP_ICON = require('../../../assets/icon.png');
const ICON_SIZE = 64;

/** A centred icon, title and explanation. Without `icon` it shows the app's own. */
export function ScreenIntro({ icon, tone, title, message }) {
  return (
    <View style={styles.intro}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={ICON_SIZE} />
      ) : (
        <Image source={APP_ICON} accessibilityLabel="" style={styles.appIcon} />
      )}
      <AppText role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', paddingTop: spacing.lg },
  appIcon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radius.card },
  title: { marginTop: spacing.lg },
  message: { marginTop: spacing.sm, marginBottom: spacing.md },
});
