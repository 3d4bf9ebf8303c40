export function createFakeTokenStorage() {
  let storedToken = null;

  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
