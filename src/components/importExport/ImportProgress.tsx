import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StateCard } from '@/components/common/StateCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconComponent } from '@/types/icon';

import { ImportLayout } from './ImportLayout';

interface ImportProgressProps {
  title: string;
  icon: IconComponent;
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  children?: ReactNode;
}

export const ImportProgress = ({
  title,
  icon,
  fileName,
  progress,
  children,
}: ImportProgressProps): ReactElement => {
  useAnnouncement(title);

  return (
    <ImportLayout>
      <StateCard icon={icon} title={title} message={fileName}>
        <ProgressBar label={title} progress={progress} />
        <AppText variant="label" color="textMuted" align="center">
          {`${Math.round(progress * 100)}%`}
        </AppText>
      </StateCard>
      {children}
    </ImportLayout>
  );
};
