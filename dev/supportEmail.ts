/** The dev entry's value of `EXPO_PUBLIC_SUPPORT_EMAIL`. */
export const DEV_SUPPORT_EMAIL = 'support@kinscale.example';
