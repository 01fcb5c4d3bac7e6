import type { TokenStore } from '@/services/adapters';

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
