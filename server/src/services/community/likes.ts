export const likePost: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('likePost is not implemented'));
export const unlikePost: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('unlikePost is not implemented'));
