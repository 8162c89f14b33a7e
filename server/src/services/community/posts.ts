export const createPost: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('createPost is not implemented'));
export const deletePost: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('deletePost is not implemented'));
export const editPost: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('editPost is not implemented'));
