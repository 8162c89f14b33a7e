export const listProducts: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('listProducts is not implemented'));
