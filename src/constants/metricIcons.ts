import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bone from 'lucide-react-native/icons/bone';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Egg from 'lucide-react-native/icons/egg';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Percent from 'lucide-react-native/icons/percent';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';

import type { IconComponent } from '@/types/icon';
import type { MetricKey } from '@/types/measurement';

export const METRIC_ICONS: Record<MetricKey, IconComponent> = {
  weightKg: Weight,
  bmi: Ruler,
  fatPct: Percent,
  musclePct: BicepsFlexed,
  waterPct: Droplet,
  boneKg: Bone,
  visceralFat: CircleDot,
  bmrKcal: Flame,
  proteinPct: Egg,
  subcutaneousFatPct: Layers,
  metabolicAge: Hourglass,
  fatMassKg: ChartPie,
  muscleKg: Dumbbell,
  waterKg: Droplets,
  leanMassKg: PersonStanding,
  proteinKg: Egg,
};
