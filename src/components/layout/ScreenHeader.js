import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTabScreen } from '@/hooks/useBottomInset';
import { MAX_BAR_TEXT_SCALE, sizes, spacing } from '@/theme';
import { BackButton } from '../buttons/BackButton';
import { AppText } from '../text/AppText';
import { Row } from './Row';

/** A large title on a tab; Back and a centred title elsewhere. `children` replace the title. */
export function ScreenHeader({ title, actions, children }) {
  const { top } = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  return (
    <Row style={[styles.header, { paddingTop: top + spacing.md }]}>
      {!isTabScreen && <BackButton />}
      {children ?? (
        <>
          <AppText
            maxScale={MAX_BAR_TEXT_SCALE}
            role="heading"
            variant={isTabScreen ? 'title' : 'section'}
            align={isTabScreen ? 'left' : 'center'}
            isFlexible
          >
            {title}
          </AppText>
          <Row style={styles.actions}>{actions}</Row>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  actions: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
