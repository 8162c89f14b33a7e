import type { LegalDocument } from '@/types/legalDocument';

export const COMMUNITY_RULES_DOCUMENT: LegalDocument = {
  title: 'Community rules',
  summary:
    'The community is for encouraging each other. Members see your name, your photo and what you post, never your measurements or your family’s profiles.',
  sections: [
    {
      heading: 'Be kind',
      paragraphs: [
        'Everybody is welcome, at any size. No body shaming, harassment, threats or hate.',
      ],
    },
    {
      heading: 'Keep it safe',
      paragraphs: [
        'Share what worked for you, not medical advice. Don’t promote starving, purging, unsafe drugs or self-harm.',
      ],
    },
    {
      heading: 'Keep it decent',
      paragraphs: ['No nudity, and nothing sexual, violent or illegal. No advertising or spam.'],
    },
    {
      heading: 'Respect privacy',
      paragraphs: [
        'Post only photos that you have the right to share. Ask before you show someone else, and never post a child’s body photos or measurements.',
      ],
    },
    {
      heading: 'Reporting and blocking',
      paragraphs: [
        'Report a post that breaks these rules from its menu. It leaves your feed at once, and is hidden from everyone after three members report it.',
        'Block a member and you no longer see each other’s posts or comments. You can unblock them under Me, Account.',
      ],
    },
    {
      heading: 'If the rules are broken',
      paragraphs: ['We may remove a post, and suspend its author from the community.'],
    },
  ],
};
