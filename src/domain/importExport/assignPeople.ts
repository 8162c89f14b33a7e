import type { Profile, ProfileInput } from '@/types/profile';

import { normalizeName, type FilePerson } from './prepareHistory';

const HEIGHT_TOLERANCE_CM = 1;

export type ImportTarget =
  | { kind: 'existing'; profile: Profile }
  | { kind: 'new'; profile: ProfileInput }
  | { kind: 'skip' };

/** The user's choice for one person: a profile id, `new` or `skip`. */
export type TargetId = string;

export interface Assignment {
  person: FilePerson;
  /** Null until the user chooses. */
  target: ImportTarget | null;
}

interface AssignmentContext {
  profiles: readonly Profile[];
  selectedProfile: Profile;
  maxProfileCount: number;
  targetIdsByPersonKey: Readonly<Record<string, TargetId>>;
}

export function getTargetId(target: ImportTarget | null): TargetId | undefined {
  return target?.kind === 'existing' ? target.profile.id : target?.kind;
}

function hasSameName({ name }: FilePerson, profile: Profile): boolean {
  return normalizeName(name) === normalizeName(profile.name);
}

function isSamePerson(
  person: FilePerson,
  profile: Profile,
  people: readonly FilePerson[],
): boolean {
  if (person.heightCm !== null)
    return Math.abs(person.heightCm - profile.heightCm) <= HEIGHT_TOLERANCE_CM;
  const hasSameBirthDate = person.profile?.birthDate === profile.birthDate;
  const sameNameCount = people.filter((other) => hasSameName(other, profile)).length;
  // A new account's owner may have spelled their name differently than in the export.
  if (sameNameCount === 0) return profile.isOwner && hasSameBirthDate;
  return hasSameName(person, profile) && (sameNameCount === 1 || hasSameBirthDate);
}

function suggestTargetId(
  person: FilePerson,
  people: readonly FilePerson[],
  { profiles, selectedProfile }: AssignmentContext,
): TargetId | undefined {
  const matches = profiles.filter((profile) => isSamePerson(person, profile, people));
  if (matches.length === 1) return matches[0]?.id;
  if (matches.length === 0 && person.profile) return 'new';
  return people.length === 1 ? selectedProfile.id : undefined;
}

/** Gives each person the target that the user chose, or else the one that the file suggests. */
export function assignPeople(
  people: readonly FilePerson[],
  context: AssignmentContext,
): Assignment[] {
  let profileCount = context.profiles.length;

  function resolveTarget(person: FilePerson): ImportTarget | null {
    const targetId =
      context.targetIdsByPersonKey[person.key] ?? suggestTargetId(person, people, context);
    if (targetId === 'skip') return { kind: 'skip' };
    if (targetId === 'new' && person.profile && profileCount < context.maxProfileCount) {
      profileCount += 1;
      return { kind: 'new', profile: person.profile };
    }
    const profile = context.profiles.find(({ id }) => id === targetId);
    return profile ? { kind: 'existing', profile } : null;
  }

  return people.map((person) => ({ person, target: resolveTarget(person) }));
}
