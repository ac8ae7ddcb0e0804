// A titled, horizontally scrolling row of product cards.
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProductCard, Row, SectionHeader, Skeleton, SkeletonBlock } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { radius, spacing } from '@/theme';

const MAX_CARD_COUNT = 10;
const CARD_WIDTH = 148;
// The next card then still shows at the edge of the narrowest screen.
const MAX_CARD_WIDTH = 260;

/** `cards` holds the props of each ProductCard. Without any, the rail renders nothing. */
export function ProductRail({ title, action, cards }) {
  const width = Math.min(CARD_WIDTH * useTheme().textScale, MAX_CARD_WIDTH);
  if (cards.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} action={action} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.content}
      >
        {cards.slice(0, MAX_CARD_COUNT).map((card) => (
          <ProductCard key={card.product.id} style={{ width }} {...card} />
        ))}
      </ScrollView>
    </View>
  );
}

function CardSkeleton() {
  return (
    <View style={styles.cardSkeleton}>
      <SkeletonBlock height={132} borderRadius={radius.button} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="50%" />
    </View>
  );
}

export function ProductRailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={180} height={22} />
      <Row gap={spacing.md}>
        <CardSkeleton />
        <CardSkeleton />
        <CardSkeleton />
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  skeleton: { marginRight: -spacing.gutter, paddingTop: spacing.md, overflow: 'hidden' },
  cardSkeleton: { width: CARD_WIDTH, gap: spacing.sm },
});
