import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import type { Assignment, TargetId } from '@/domain/importExport/assignPeople';
import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import { useProfiles } from '@/hooks/profiles/useProfiles';

import { AssignmentRow } from './AssignmentRow';

interface AssignmentListProps {
  assignments: readonly Assignment[];
  onChoose: (personKey: string, targetId: TargetId) => void;
}

function getTitle(assignments: readonly Assignment[]): string {
  if (assignments.length > 1) return `${assignments.length} people in this file`;
  const isAnonymous = assignments.every(
    ({ person }) => person.name === null && person.heightCm === null,
  );
  return isAnonymous ? 'Import to' : '1 person in this file';
}

export const AssignmentList = ({
  assignments,
  onChoose,
}: AssignmentListProps): ReactElement | null => {
  const newProfileCount = assignments.filter(({ target }) => target?.kind === 'new').length;
  const canAddProfile = useProfiles().length + newProfileCount < MAX_PROFILE_COUNT;
  const isOnlyPerson = assignments.length === 1;
  if (assignments.length === 0) return null;

  return (
    <ListGroup title={getTitle(assignments)}>
      {assignments.map((assignment) => (
        <AssignmentRow
          key={assignment.person.key}
          assignment={assignment}
          isOnlyPerson={isOnlyPerson}
          canAddProfile={canAddProfile}
          onChoose={(targetId) => onChoose(assignment.person.key, targetId)}
        />
      ))}
    </ListGroup>
  );
};
