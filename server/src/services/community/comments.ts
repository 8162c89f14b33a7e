export const createComment: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('createComment is not implemented'));
export const deleteComment: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('deleteComment is not implemented'));
export const editComment: (...parameters: unknown[]) => Promise<never> = () =>
  Promise.reject(new Error('editComment is not implemented'));
