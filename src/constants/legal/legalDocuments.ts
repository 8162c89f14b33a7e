import type { LegalDocument } from '@/types/legalDocument';
import type { LegalDocumentId } from '@/types/navigation';

import { COMMUNITY_RULES_DOCUMENT } from './communityRulesDocument';
import { MEDICAL_NOTICE_DOCUMENT } from './medicalNoticeDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  terms: TERMS_OF_USE,
  privacy: PRIVACY_POLICY,
  communityRules: COMMUNITY_RULES_DOCUMENT,
  medicalNotice: MEDICAL_NOTICE_DOCUMENT,
};
