import { z } from 'zod';

export const pushTokenInputSchema = z
  .object({
    token: z
      .string()
      .regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Must have the format ExponentPushToken[…]'),
  })
  .meta({ id: 'PushTokenInput' });
