export const MEDICAL_NOTICE =
  'Kinscale is not a medical device. If you have a pacemaker or another implant, or are pregnant, follow your scale’s manual and your doctor’s advice.';
