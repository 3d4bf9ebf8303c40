export const TOKEN_STORAGE_KEY = 'session-token';

export const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
