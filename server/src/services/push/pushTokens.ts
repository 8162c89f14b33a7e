export const putPushToken: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('putPushToken is not implemented'));
