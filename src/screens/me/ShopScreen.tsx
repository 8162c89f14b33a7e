import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { NoProductsCard } from '@/components/shop/NoProductsCard';
import { ProductGrid } from '@/components/shop/ProductGrid';
import { useProducts } from '@/hooks/shop/useProducts';

export const ShopScreen = (): ReactElement => {
  const { data: products, error, isLoadingError, refetch } = useProducts();
  const hasGrid = !isLoadingError && products?.length !== 0;

  return (
    <Screen header={<ScreenHeader title="Shop" />} isScrollable={!hasGrid}>
      {hasGrid ? (
        <ProductGrid products={products} />
      ) : (
        <NoProductsCard error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
};
