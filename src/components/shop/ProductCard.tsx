import { Image } from 'expo-image';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import type { ApiSchemas } from '@/services/api/ApiSchemas';
import { createStylesHook, RADIUS, SPACING, useTheme } from '@/theme';

const IMAGE_TRANSITION_MS = 200;

interface ProductCardProps {
  product: ApiSchemas['Product'];
}

export const ProductCard = ({ product }: ProductCardProps): ReactElement => {
  const { title, priceText, imageUrl, shopUrl } = product;
  const styles = useStyles();
  const { colors } = useTheme();
  const openWebPage = useOpenWebPage();
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);

  return (
    <Touchable
      role="link"
      aria-label={`${title}, ${priceText}`}
      accessibilityHint="Opens the maker’s web shop"
      onPress={() => openWebPage(shopUrl)}
      style={styles.fill}
    >
      <Card style={styles.card}>
        <View aria-hidden style={styles.imageFrame}>
          {failedImageUrl === imageUrl ? (
            <ShoppingBag size={36} color={colors.textMuted} />
          ) : (
            <Image
              source={{ uri: imageUrl }}
              accessibilityLabel=""
              contentFit="contain"
              transition={IMAGE_TRANSITION_MS}
              onError={() => setFailedImageUrl(imageUrl)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <View style={styles.priceRow}>
            <AppText variant="button" color="accent" style={styles.price}>
              {priceText}
            </AppText>
            <ArrowUpRight size={18} color={colors.textMuted} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 6 },
  imageFrame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  text: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm, padding: SPACING.sm },
  priceRow: { flexDirection: 'row', alignItems: 'center' },
  price: { flex: 1 },
}));
