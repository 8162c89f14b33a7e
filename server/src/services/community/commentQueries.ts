export const listComments: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('listComments is not implemented'));
