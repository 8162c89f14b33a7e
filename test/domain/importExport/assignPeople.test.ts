import { assignPeople, getTargetId } from '@/domain/importExport/assignPeople';
import type { FilePerson } from '@/domain/importExport/prepareHistory';

import { buildProfile } from '../../support/builders';

const alex = buildProfile({ name: 'Alex', heightCm: 175 });
const priya = buildProfile({
  name: 'Priya Rao',
  heightCm: 164,
  birthDate: '1992-03-04',
  isOwner: false,
});
const child = buildProfile({ name: 'Mia', birthDate: '2018-06-01' });

function getTargetIds(people: Partial<FilePerson>[], overrides = {}) {
  const filePeople = people.map((person, index) => ({
    key: String(index),
    name: null,
    heightCm: null,
    profile: null,
    rows: [],
    ...person,
  }));
  const context = {
    profiles: [alex, priya],
    selectedProfile: priya,
    maxProfileCount: 16,
    targetIdsByPersonKey: {},
    ...overrides,
  };
  return assignPeople(filePeople, context).map(({ target }) => getTargetId(target));
}

it('assigns a file without names to the selected profile', () => {
  expect(getTargetIds([{}])).toEqual([priya.id]);
});

it('matches names regardless of letter case and kind of space', () => {
  expect(getTargetIds([{ name: 'priya\u00A0rao' }, { name: 'ALEX' }])).toEqual([priya.id, alex.id]);
});

it('matches people by height', () => {
  expect(getTargetIds([{ heightCm: 164 }, { heightCm: 175 }])).toEqual([priya.id, alex.id]);
});

it('leaves an unknown person among several unassigned', () => {
  expect(getTargetIds([{ name: 'Alex' }, { name: 'Mum' }])).toEqual([alex.id, undefined]);
});

it('suggests a new profile when the file describes one', () => {
  expect(getTargetIds([{ name: 'Mia', profile: child }])).toEqual(['new']);
});

it('suggests no new profile beyond maxProfileCount', () => {
  const people = [
    { name: 'Mia', profile: child },
    { name: 'Leo', profile: child },
  ];

  expect(getTargetIds(people, { maxProfileCount: 3 })).toEqual(['new', undefined]);
});

it('recognizes a renamed owner by birth date', () => {
  expect(getTargetIds([{ name: 'Alexander', profile: alex }])).toEqual([alex.id]);
});

it('prefers the user’s choice to a match', () => {
  expect(getTargetIds([{ name: 'Alex' }], { targetIdsByPersonKey: { 0: priya.id } })).toEqual([
    priya.id,
  ]);
});
