import type {
  ChallengeAnswer,
  EnrolmentInput,
  EnrolmentResponse,
  MfaStatusResponse,
  PasswordChange,
  RecoveryCodesResponse,
  SessionResponse,
  SettingsUpdate,
  UserResponse,
} from "@jalon/contract";
import { httpClient } from "./httpClient";

/** The data of an account with thousands of corporations runs to tens of megabytes. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

export const accountService = {
  async updateSettings(settings: SettingsUpdate): Promise<UserResponse> {
    return (await httpClient.patch<UserResponse>("/me", settings)).data;
  },

  async regenerateFeedToken(): Promise<UserResponse> {
    return (await httpClient.post<UserResponse>("/me/feed-token", {})).data;
  },

  async changePassword(change: PasswordChange): Promise<SessionResponse> {
    return (await httpClient.put<SessionResponse>("/me/password", change)).data;
  },

  async fetchMfaStatus(): Promise<MfaStatusResponse> {
    return (await httpClient.get<MfaStatusResponse>("/me/mfa")).data;
  },

  async startEnrolment(input: EnrolmentInput): Promise<EnrolmentResponse> {
    return (await httpClient.post<EnrolmentResponse>("/me/mfa", input)).data;
  },

  async confirmEnrolment(answer: ChallengeAnswer): Promise<RecoveryCodesResponse> {
    return (await httpClient.post<RecoveryCodesResponse>("/me/mfa/confirm", answer)).data;
  },

  async replaceRecoveryCodes(password: string): Promise<RecoveryCodesResponse> {
    return (await httpClient.post<RecoveryCodesResponse>("/me/mfa/recovery-codes", { password })).data;
  },

  async disableMfa(password: string): Promise<UserResponse> {
    return (await httpClient.delete<UserResponse>("/me/mfa", { data: { password } })).data;
  },

  async fetchAccountData(): Promise<Blob> {
    return (await httpClient.get<Blob>("/me/data", { responseType: "blob", timeout: DOWNLOAD_TIMEOUT_MS }))
      .data;
  },

  async deleteAccount(password: string): Promise<void> {
    await httpClient.delete("/me", { data: { password } });
  },
};
