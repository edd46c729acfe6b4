import type {
  ChallengeAnswer,
  ChallengeResponse,
  LoginInput,
  LoginResponse,
  PasswordReset,
  SessionResponse,
  SignUpInput,
} from "@jalon/contract";
import { formatAuthorization, httpClient } from "./httpClient";

export const authService = {
  async logIn(credentials: LoginInput): Promise<LoginResponse> {
    return (await httpClient.post<LoginResponse>("/auth/login", credentials)).data;
  },

  async answerMfaChallenge(answer: ChallengeAnswer): Promise<SessionResponse> {
    return (await httpClient.post<SessionResponse>("/auth/mfa", answer)).data;
  },

  async signUp(input: SignUpInput): Promise<ChallengeResponse> {
    return (await httpClient.post<ChallengeResponse>("/auth/register", input)).data;
  },

  async verifySignUp(answer: ChallengeAnswer): Promise<SessionResponse> {
    return (await httpClient.post<SessionResponse>("/auth/verify", answer)).data;
  },

  async requestPasswordReset(email: string): Promise<void> {
    await httpClient.post("/auth/forgot-password", { email });
  },

  async resetPassword(reset: PasswordReset): Promise<void> {
    await httpClient.post("/auth/reset-password", reset);
  },

  async revokeToken(token: string): Promise<void> {
    await httpClient.post("/auth/logout", {}, { headers: { Authorization: formatAuthorization(token) } });
  },
};
