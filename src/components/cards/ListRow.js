import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { IconTile } from './IconTile';

/**
 * With `onPress` the whole row is a button, so `trailing` must not hold another control. `detail`,
 * such as a badge or an amount, stands beside the text, or below it under large text.
 */
export function ListRow({ icon, tone, title, subtitle, detail, trailing, maxScale, ...props }) {
  const isStacked = useIsStackedLayout();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  return (
    <Container style={styles.row} {...props}>
      {icon && !isStacked && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          maxScale={maxScale}
          color={tone === 'error' ? 'error' : 'text'}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" maxScale={maxScale} color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isStacked && detail && <View style={styles.detail}>{detail}</View>}
      </View>
      {!isStacked && detail}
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
  detail: { alignItems: 'flex-start', marginTop: spacing.xs },
});
