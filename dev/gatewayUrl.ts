/** `npm run dev` sets the variable. Without it, the gateway itself serves the web export. */
export const GATEWAY_URL = process.env.EXPO_PUBLIC_DEV_GATEWAY_URL ?? window.location.origin;
