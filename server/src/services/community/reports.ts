export const reportPost: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('reportPost is not implemented'));
