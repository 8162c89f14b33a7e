import { MEDICAL_NOTICE } from '@/constants/medicalNotice';
import type { LegalDocument } from '@/types/legalDocument';

export const MEDICAL_NOTICE_DOCUMENT: LegalDocument = {
  title: 'Medical notice',
  summary: MEDICAL_NOTICE,
  sections: [
    {
      heading: 'Implants and pregnancy',
      paragraphs: [
        'A body composition scale passes a very small current through your body. It can interfere with a pacemaker or another electronic implant. During pregnancy, the estimates and normal ranges don’t apply.',
      ],
    },
    {
      heading: 'Most figures are estimates',
      paragraphs: [
        'Your scale measures weight and impedance. Everything else is worked out from those and your profile. One body fat reading can be up to 8 points out, and it changes with food, drink and exercise.',
        'Weigh in at the same time of day, and follow the trend over weeks.',
      ],
    },
    {
      heading: 'Children',
      paragraphs: [
        'Under 18, Kinscale shows only weight and BMI, compared with children of the same age and sex. Talk to a doctor before a child tries to lose weight.',
      ],
    },
    {
      heading: 'When to ask a doctor',
      paragraphs: [
        'Low, normal and high compare you with reference ranges. They aren’t a diagnosis. Ask a doctor before you make a medical decision, or if your weight changes for no clear reason.',
        'If weighing yourself makes you anxious, or you have had an eating disorder, take a break and talk to a health professional.',
      ],
    },
  ],
};
