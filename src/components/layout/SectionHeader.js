import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import { Button } from '../buttons/Button';
import { AppText } from '../text/AppText';
import { Row } from './Row';

/** `action` is `{ label, onPress }`, such as View all. */
export function SectionHeader({ title, action, style }) {
  return (
    <Row isSpread isWrapping style={[styles.header, style]}>
      <AppText role="heading" aria-level={2} variant="section">
        {title}
      </AppText>
      {action && <Button variant="plain" isCompact style={styles.action} {...action} />}
    </Row>
  );
}

/** The small heading above a card of rows. */
export function GroupLabel({ title }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="captionStrong"
      color="textSecondary"
      style={styles.groupLabel}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, alignContent: 'center', rowGap: 0 },
  action: { paddingHorizontal: 0, justifyContent: 'flex-end' },
  groupLabel: { marginTop: spacing.sm, letterSpacing: 0.4, textTransform: 'uppercase' },
});
