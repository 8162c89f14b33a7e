import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LegalDocumentId = 'terms' | 'privacy' | 'communityRules' | 'medicalNotice';

export type TabParamList = {
  Home: undefined;
  Report: undefined;
  Stats: undefined;
  Community: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  ProfileSetup: undefined;
  PairScale: { isOnboarding: boolean };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MeasurementDetail: { measurementId: string; initialSection?: 'detailedIndices' };
  /** Edits `measurementId`, or creates a measurement without it. */
  WeightEntry: { measurementId?: string } | undefined;
  Goal: { profileId: string };
  ComposePost: undefined;
  PostDetail: { postId: string };
  BlockedAuthors: undefined;
  Account: undefined;
  Family: undefined;
  /** Edits `profileId`, or creates a profile that then receives `unassignedReadingId`. */
  ProfileEdit: { profileId?: string; unassignedReadingId?: string } | undefined;
  MyScale: undefined;
  Notifications: undefined;
  LinkedApps: undefined;
  Units: undefined;
  Appearance: undefined;
  ImportExport: undefined;
  Import: undefined;
  Shop: undefined;
  About: undefined;
  Sources: undefined;
  LegalDocument: { documentId: LegalDocumentId };
};

export type StackScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
