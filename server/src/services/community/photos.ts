export const getPhoto: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('getPhoto is not implemented'));
