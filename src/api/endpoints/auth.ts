import type { ApiClient } from '../client';
import type { components } from '../schema';

export type AuthSession = components['schemas']['SessionResponse'];
export type SignUpRequest = components['schemas']['SignUpRequest'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type PasswordResetRequest = components['schemas']['PasswordResetRequest'];
export type PasswordResetConfirmation = components['schemas']['PasswordResetConfirmation'];
export type PasswordChange = components['schemas']['PasswordChangeRequest'];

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
