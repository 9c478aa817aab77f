import { FILE_TRANSFER_TIMEOUT_MS } from '../constants/timing';
import { callApi } from './client';
import type { Schemas, User } from './types';

export async function requestSignInCode(email: string): Promise<void> {
  await callApi('post', '/auth/request', { body: { email } });
}

export function verifySignInCode(
  body: Schemas['VerificationRequest'],
): Promise<Schemas['AuthSession']> {
  return callApi('post', '/auth/verify', { body });
}

export async function revokeToken(): Promise<void> {
  await callApi('post', '/auth/sign-out', { timeoutMs: 3_000 });
}

export function updateProfile(body: Schemas['ProfileRequest']): Promise<User> {
  return callApi('put', '/me', { body });
}

export async function deleteAccount(): Promise<void> {
  await callApi('delete', '/me', { timeoutMs: FILE_TRANSFER_TIMEOUT_MS });
}
