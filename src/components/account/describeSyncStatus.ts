import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { formatCount } from '@/domain/units/numberFormatting';
import type { SyncStatus } from '@/services/sync/SyncWorker';
import type { Tone } from '@/theme';
import type { IconComponent } from '@/types/icon';

interface SyncDescription {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function describeSyncStatus({
  pendingCount,
  failedCount,
  isServerReachable,
}: SyncStatus): SyncDescription {
  const countLines: string[] = [];
  if (pendingCount > 0) countLines.push(`${formatCount(pendingCount, 'change')} waiting`);
  if (failedCount > 0) countLines.push(`${formatCount(failedCount, 'change')} failed`);
  const subtitle = countLines.join('\n') || 'Everything is backed up';

  if (!isServerReachable) return { icon: CloudOff, tone: 'high', title: 'Offline', subtitle };
  if (failedCount > 0)
    return { icon: CloudAlert, tone: 'error', title: 'Needs attention', subtitle };
  if (pendingCount > 0) return { icon: CloudUpload, tone: 'accent', title: 'Syncing', subtitle };
  return { icon: CloudCheck, tone: 'normal', title: 'Up to date', subtitle };
}
