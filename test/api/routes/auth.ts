import type {
  PasswordChange,
  PasswordResetConfirmation,
  PasswordResetRequest,
  SignInRequest,
  SignUpRequest,
} from '../../../src/api/endpoints/auth';
import {
  createFieldError,
  HttpError,
  type AuthenticatedRequest,
  type Route,
  type RouteRequest,
} from '../types';

/** The code in every password reset e-mail of the in-memory API. */
const RESET_CODE = '123456';

function signUp({ database, body }: RouteRequest<SignUpRequest>) {
  if (database.findUser(body.email)) {
    throw createFieldError('email', 'email_taken');
  }
  const referralCodes = [...database.usersById.values()].map(user => user.account.referralCode);
  if (body.referralCode && !referralCodes.includes(body.referralCode.toUpperCase())) {
    throw createFieldError('referralCode', 'unknown_referral_code');
  }
  return database.createSession(database.createUser(body.email, body.password));
}

function signIn({ database, body }: RouteRequest<SignInRequest>) {
  const user = database.findUser(body.email);
  if (!user || user.password !== body.password) {
    throw new HttpError(401, 'invalid_credentials');
  }
  return database.createSession(user);
}

function signOut({ database, token }: AuthenticatedRequest<never>) {
  database.userIdsByToken.delete(token);
}

function requestPasswordReset({ database, body }: RouteRequest<PasswordResetRequest>) {
  const user = database.findUser(body.email);
  if (user) {
    user.resetCode = RESET_CODE;
  }
}

function confirmPasswordReset({ database, body }: RouteRequest<PasswordResetConfirmation>) {
  const user = database.findUser(body.email);
  if (!user || user.resetCode !== body.code) {
    throw createFieldError('code', 'invalid_code');
  }
  user.password = body.password;
  user.resetCode = null;
  database.revokeSessions(user);
  return database.createSession(user);
}

function changePassword({ database, user, token, body }: AuthenticatedRequest<PasswordChange>) {
  if (user.password !== body.currentPassword) {
    throw createFieldError('currentPassword', 'wrong_password');
  }
  user.password = body.newPassword;
  database.revokeSessions(user, token);
}

export const AUTH_ROUTES: Route[] = [
  { name: 'POST /auth/sign-up', isPublic: true, status: 201, handle: signUp },
  { name: 'POST /auth/sign-in', isPublic: true, handle: signIn },
  { name: 'POST /auth/sign-out', handle: signOut },
  { name: 'POST /auth/password-reset', isPublic: true, handle: requestPasswordReset },
  { name: 'POST /auth/password-reset/confirm', isPublic: true, handle: confirmPasswordReset },
  { name: 'POST /auth/password', handle: changePassword },
];
