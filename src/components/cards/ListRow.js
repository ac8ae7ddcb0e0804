import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { IconTile } from './IconTile';

/** With `onPress` the whole row is a button, so `trailing` must not hold another control. */
export function ListRow({ icon, tone, title, subtitle, trailing, ...props }) {
  const isStacked = useIsStackedLayout();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  return (
    <Container style={styles.row} {...props}>
      {icon && !isStacked && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
  },
  text: { flex: 1 },
});
