export const blockAccount: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('blockAccount is not implemented'));
export const listBlocks: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('listBlocks is not implemented'));
export const unblockAccount: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('unblockAccount is not implemented'));
