export function createFakeTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async saveToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
