export const tokenStorage = {};
