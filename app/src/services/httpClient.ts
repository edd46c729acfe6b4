import type { Language } from "@jalon/contract";
import { type AxiosError, create } from "axios";
import { convertAxiosError } from "./apiError";

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

interface HttpClientOptions {
  serverUrl: string;
  getToken: () => string | null;
  getLanguage: () => Language;
  onConnectionResult: (isOnline: boolean) => void;
  /** Called when the API rejects the current token. */
  onUnauthorized: () => void;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** Connects `httpClient` to the app's state, replacing any previous configuration. */
export function configureHttpClient(options: HttpClientOptions): void {
  const { request, response } = httpClient.interceptors;
  httpClient.defaults.baseURL = `${options.serverUrl}/api`;
  request.clear();
  response.clear();

  request.use((config) => {
    const token = options.getToken();
    if (token !== null) config.headers.Authorization ??= formatAuthorization(token);
    config.headers["Accept-Language"] = options.getLanguage();
    return config;
  });

  response.use(
    (result) => {
      options.onConnectionResult(true);
      return result;
    },
    (axiosError: AxiosError) => {
      const error = convertAxiosError(axiosError);
      options.onConnectionResult(!error.isOffline);
      // A late 401 for a previous session must not end the current one.
      const token = options.getToken();
      const sentAuthorization = axiosError.config?.headers.Authorization;
      if (error.status === 401 && token !== null && sentAuthorization === formatAuthorization(token)) {
        options.onUnauthorized();
      }
      throw error;
    },
  );
}
