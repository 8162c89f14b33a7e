import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Ruler from 'lucide-react-native/icons/ruler';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Users from 'lucide-react-native/icons/users';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { OwnerCard } from '@/components/me/OwnerCard';
import { SettingRow } from '@/components/me/SettingRow';
import { APPEARANCE_LABELS, HEIGHT_UNIT_SYMBOLS } from '@/constants/settingOptions';
import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import { useAccountSettingLabels } from '@/hooks/me/useAccountSettingLabels';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSettingsStore } from '@/store/settingsStore';

export const MeScreen = (): ReactElement => {
  const { navigate } = useAppNavigation();
  const profileCount = useProfiles().length;
  const labels = useAccountSettingLabels();
  const { weightUnit, heightUnit, appearance } = useSettingsStore();

  return (
    <Screen header={<TabHeader title="Me" />}>
      <OwnerCard onPress={() => navigate('Account')} />
      <ListGroup>
        <SettingRow
          icon={Users}
          title="Family"
          value={`${profileCount} of ${MAX_PROFILE_COUNT}`}
          onPress={() => navigate('Family')}
        />
        <SettingRow
          icon={Weight}
          title="My Scale"
          value={labels.scale}
          onPress={() => navigate('MyScale')}
        />
        <SettingRow
          icon={Bell}
          title="Notifications"
          value={labels.notifications}
          onPress={() => navigate('Notifications')}
        />
        <SettingRow
          icon={HeartPulse}
          title="Linked Apps"
          value={labels.linkedApps}
          onPress={() => navigate('LinkedApps')}
        />
      </ListGroup>
      <ListGroup>
        <SettingRow
          icon={Ruler}
          title="Units"
          value={`${weightUnit}, ${HEIGHT_UNIT_SYMBOLS[heightUnit]}`}
          onPress={() => navigate('Units')}
        />
        <SettingRow
          icon={SunMoon}
          title="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => navigate('Appearance')}
        />
        <SettingRow
          icon={ArrowDownUp}
          title="Import and export"
          onPress={() => navigate('ImportExport')}
        />
      </ListGroup>
      <ListGroup>
        <SettingRow icon={ShoppingBag} title="Shop" onPress={() => navigate('Shop')} />
        <SettingRow icon={BookOpen} title="Sources" onPress={() => navigate('Sources')} />
        <SettingRow icon={Info} title="About" onPress={() => navigate('About')} />
      </ListGroup>
    </Screen>
  );
};
