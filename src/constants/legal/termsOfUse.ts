import { MEDICAL_NOTICE } from '@/constants/medicalNotice';
import type { LegalDocument } from '@/types/legalDocument';

import { TRADEMARK_NOTICE } from './trademarkNotice';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Kinscale keeps your family’s weigh-ins and lets you share stories with other members. By using it, you agree to these terms.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'You must be an adult to hold an account. Anyone who can read your email can sign in as you, so keep your mailbox secure.',
        'Add a profile for another adult only with their consent, and for a child only if you are their parent or guardian. Everyone who uses your account sees all of its profiles.',
      ],
    },
    {
      heading: 'Not medical advice',
      paragraphs: [
        MEDICAL_NOTICE,
        'Body composition figures are estimates. Don’t use them to diagnose or treat any condition.',
      ],
    },
    {
      heading: 'What you post',
      paragraphs: [
        'Your posts, photos and comments remain yours. You allow Kinscale to store them and show them to other members until you delete them.',
        'Follow the community rules. Abusive behaviour and objectionable content aren’t tolerated: we may remove the content and suspend the account from the community.',
      ],
    },
    {
      heading: 'Scales and the shop',
      paragraphs: [
        TRADEMARK_NOTICE,
        'You buy products on the maker’s website, under the maker’s terms. The price shown there is the one that applies. Kinscale takes no payment and handles no delivery or returns.',
      ],
    },
    {
      heading: 'Availability',
      paragraphs: [
        'Kinscale is provided as it is, and can change or be unavailable at times. Export your history if you need a copy of your own. Nothing here limits your rights under consumer law.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        'You can delete your account at any time under Me, Account. The privacy policy says what happens to your data.',
      ],
    },
  ],
};
