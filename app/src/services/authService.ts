import type { ChallengeAnswer, LoginInput, LoginResponse, SessionResponse } from "@jalon/contract";
import { formatAuthorization, httpClient } from "./httpClient";

export const authService = {
  async logIn(credentials: LoginInput): Promise<LoginResponse> {
    return (await httpClient.post<LoginResponse>("/auth/login", credentials)).data;
  },

  async answerMfaChallenge(answer: ChallengeAnswer): Promise<SessionResponse> {
    return (await httpClient.post<SessionResponse>("/auth/mfa", answer)).data;
  },

  async revokeToken(token: string): Promise<void> {
    await httpClient.post("/auth/logout", {}, { headers: { Authorization: formatAuthorization(token) } });
  },
};
