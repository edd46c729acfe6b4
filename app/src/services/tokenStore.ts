import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "jalon.token";

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

/** Any script on the page can read localStorage, so this relies on the website's strict CSP. */
export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Browser tabs share one token and one cache, so a tab must not outlive a session change in another. */
export function reloadOnTokenChange(): void {
  window.addEventListener("storage", ({ key }) => {
    if (key === TOKEN_KEY) window.location.reload();
  });
}
