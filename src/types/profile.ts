export type Sex = 'male' | 'female';

export type ActivityLevel = 'low' | 'normal' | 'athlete';

/** The fields that the user edits in the profile form. */
export interface ProfileInput {
  name: string;
  sex: Sex;
  /** Calendar date, `yyyy-MM-dd`. */
  birthDate: string;
  heightCm: number;
  activity: ActivityLevel;
  /** Base64 JPEG without a `data:` prefix. */
  photoThumb: string | null;
}

export interface Profile extends ProfileInput {
  id: string;
  isOwner: boolean;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
}

export type ProfileWithoutPhoto = Omit<Profile, 'photoThumb'>;
