import type { ReactElement } from 'react';

import { DIAL_CARD_HEIGHT } from '@/components/brand/DialCard';
import { Skeleton } from '@/components/common/Skeleton';
import { RADIUS } from '@/theme';

const SUMMARY_CARD_HEIGHT = 70;
const FORECAST_CARD_HEIGHT = 124;

export const GoalSkeleton = (): ReactElement => (
  <>
    <Skeleton height={DIAL_CARD_HEIGHT} borderRadius={RADIUS.sheet} />
    <Skeleton height={SUMMARY_CARD_HEIGHT} borderRadius={RADIUS.card} />
    <Skeleton height={FORECAST_CARD_HEIGHT} borderRadius={RADIUS.card} />
  </>
);
