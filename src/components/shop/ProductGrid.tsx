import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { ApiSchemas } from '@/services/api/ApiSchemas';
import { SPACING } from '@/theme';

import { ProductCard } from './ProductCard';
import { ProductSkeleton } from './ProductSkeleton';

const COLUMN_COUNT = 2;
const CELL_PADDING = SPACING.md / 2;
const SKELETON_COUNT = 4;

interface ProductGridProps {
  /** Undefined while the catalogue is loading. */
  products: ApiSchemas['Product'][] | undefined;
}

const ProductSkeletons = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading products" style={styles.skeletons}>
    {Array.from({ length: SKELETON_COUNT }, (_, index) => (
      <View key={index} style={styles.cell}>
        <ProductSkeleton />
      </View>
    ))}
  </View>
);

const ShopIntroduction = (): ReactElement => (
  <AppText color="textSecondary" style={styles.introduction}>
    Tap a product to buy it on the maker’s website.
  </AppText>
);

export const ProductGrid = ({ products }: ProductGridProps): ReactElement => {
  const bottomInset = useBottomInset();

  return (
    <FlatList
      data={products}
      numColumns={COLUMN_COUNT}
      scrollEnabled={products !== undefined}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ProductCard product={item} />
        </View>
      )}
      ListHeaderComponent={ShopIntroduction}
      ListEmptyComponent={ProductSkeletons}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING },
  introduction: { paddingHorizontal: CELL_PADDING, paddingBottom: CELL_PADDING },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
});
