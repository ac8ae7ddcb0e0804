// A paged grid of products, each with its wish button.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, ProductCard, Skeleton, SkeletonBlock } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, spacing } from '@/theme';
import { WishButton } from './WishButton';

function GridSkeleton({ rowCount, columnCount, style }) {
  return (
    <Skeleton style={style}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.skeletonCell}>
              <SkeletonBlock height={154} borderRadius={radius.button} />
              <SkeletonBlock width="85%" />
              <SkeletonBlock width="45%" />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const ProductCell = memo(function Cell({ product, isHalfWidth, ...cardProps }) {
  return (
    <View style={[styles.cell, isHalfWidth && styles.halfWidth]}>
      <ProductCard
        product={product}
        cornerControl={<WishButton product={product} style={styles.wishButton} />}
        {...cardProps}
      />
    </View>
  );
});

/** Takes the props of PagedList. `getCardProps(product)` overrides those of each ProductCard. */
export function ProductGrid({ getCardProps, ...listProps }) {
  const columnCount = useIsStackedLayout() ? 1 : 2;
  return (
    <PagedList
      // A FlatList cannot change its column count while mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      initialNumToRender={4}
      windowSize={7}
      skeleton={<GridSkeleton rowCount={3} columnCount={columnCount} style={styles.skeleton} />}
      nextPageSkeleton={<GridSkeleton rowCount={1} columnCount={columnCount} />}
      renderItem={({ item }) => (
        <ProductCell product={item} isHalfWidth={columnCount > 1} {...getCardProps?.(item)} />
      )}
      {...listProps}
    />
  );
}

const HALF_GAP = spacing.md / 2;

const styles = StyleSheet.create({
  row: { marginHorizontal: -HALF_GAP },
  cell: { paddingBottom: spacing.xs },
  halfWidth: { width: '50%', paddingHorizontal: HALF_GAP },
  wishButton: { margin: 6 },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.gutter },
  skeletonRow: { flexDirection: 'row', gap: spacing.md },
  skeletonCell: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
});
