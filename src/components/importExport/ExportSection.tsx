import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { toProfileOption } from '@/components/form/OptionSheet';
import { getRecentMonthsRange } from '@/domain/importExport/dateRanges';
import { toCalendarDate } from '@/domain/time/localTime';
import { useProfiles, useSelectedProfile } from '@/hooks/profiles/useProfiles';

import { ExportActions } from './ExportActions';
import { OptionRow } from './OptionRow';

const FAMILY_OPTION = { id: 'family', title: 'Whole family', icon: Users };
const PERIOD_OPTIONS = [
  { id: 'all', title: 'All history', monthCount: null },
  { id: 'year', title: 'Past 12 months', monthCount: 12 },
  { id: 'halfYear', title: 'Past 6 months', monthCount: 6 },
  { id: 'quarter', title: 'Past 3 months', monthCount: 3 },
  { id: 'month', title: 'Past month', monthCount: 1 },
];

export const ExportSection = (): ReactElement => {
  const profiles = useProfiles();
  const [profileId, setProfileId] = useState(useSelectedProfile().id);
  const [periodId, setPeriodId] = useState('all');

  const profile = profiles.find(({ id }) => id === profileId);
  const monthCount = PERIOD_OPTIONS.find(({ id }) => id === periodId)?.monthCount;
  const range = monthCount ? getRecentMonthsRange(monthCount, toCalendarDate(new Date())) : null;

  return (
    <>
      <SectionHeader title="Export" />
      <ListGroup>
        {profiles.length > 1 ? (
          <OptionRow
            title="Profile"
            icon={Users}
            options={[FAMILY_OPTION, ...profiles.map(toProfileOption)]}
            selectedId={profile?.id ?? FAMILY_OPTION.id}
            onSelect={setProfileId}
          />
        ) : null}
        <OptionRow
          title="Period"
          icon={CalendarDays}
          options={PERIOD_OPTIONS}
          selectedId={periodId}
          onSelect={setPeriodId}
        />
      </ListGroup>
      <ExportActions profiles={profile ? [profile] : profiles} range={range} />
    </>
  );
};
