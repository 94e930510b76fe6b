import type { Language } from '../../domain/language';
import type { ApiClient } from '../client';
import type { Account } from './account';

export interface AuthSession {
  token: string;
  account: Account;
}
export interface SignInRequest {
  email: string;
  password: string;
}
export interface SignUpRequest extends SignInRequest {
  language: Language;
  referralCode?: string | null;
}
export interface PasswordResetRequest {
  email: string;
  language: Language;
}
export interface PasswordResetConfirmation extends SignInRequest {
  code: string;
}
export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export async function signUp(api: ApiClient, body: SignUpRequest): Promise<AuthSession> {
  return (await api.post<AuthSession>('/auth/sign-up', body)).data;
}

export async function signIn(api: ApiClient, body: SignInRequest): Promise<AuthSession> {
  return (await api.post<AuthSession>('/auth/sign-in', body)).data;
}

/** Screens call `useSession().signOut()`, which also wipes the device. */
export async function signOut(api: ApiClient): Promise<void> {
  await api.post('/auth/sign-out');
}

export async function requestPasswordReset(
  api: ApiClient,
  body: PasswordResetRequest,
): Promise<void> {
  await api.post('/auth/password-reset', body);
}

export async function confirmPasswordReset(
  api: ApiClient,
  body: PasswordResetConfirmation,
): Promise<AuthSession> {
  return (await api.post<AuthSession>('/auth/password-reset/confirm', body)).data;
}

export async function changePassword(api: ApiClient, body: PasswordChange): Promise<void> {
  await api.post('/auth/password', body);
}
