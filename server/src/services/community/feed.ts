export const getPost: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('getPost is not implemented'));
export const listPosts: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('listPosts is not implemented'));
