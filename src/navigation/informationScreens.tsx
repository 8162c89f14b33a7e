import { LegalDocumentScreen } from '@/screens/me/LegalDocumentScreen';
import { SourcesScreen } from '@/screens/me/SourcesScreen';

import { Stack } from './Stack';

/** Screens that every stack includes. They need neither a session nor a profile. */
export const informationScreens = (
  <>
    <Stack.Screen name="Sources" component={SourcesScreen} />
    <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
  </>
);
