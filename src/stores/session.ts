import { isAxiosError } from 'axios';
import { v4 as generateUuid } from 'uuid';
import { create } from 'zustand';
import type { Keychain } from '../adapters/types';
import { revokeToken } from '../api/auth';
import { httpClient } from '../api/client';
import type { Schemas, User } from '../api/types';
import { DEVICE_ID_KEY, SIGNED_IN_USER_KEY } from '../db/keys';
import { readJson } from '../db/keyValueStorage';
import { deviceStorage } from '../db/storage';

interface SessionState {
  isRestored: boolean;
  deviceId: string;
  /** Stays set when the session expires, so that scanning continues from the cache. */
  user: User | null;
  token: string | null;
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  deviceId: '',
  user: null,
  token: null,
  isExpired: false,
}));

httpClient.interceptors.request.use(config => {
  const { token } = useSessionStore.getState();
  return token
    ? { ...config, headers: config.headers.setAuthorization(`Bearer ${token}`) }
    : config;
});

httpClient.interceptors.response.use(undefined, error => {
  const { token } = useSessionStore.getState();
  // A late response to an earlier token says nothing about the current one.
  const isCurrentToken =
    isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${token}`;
  if (isCurrentToken && error.response?.status === 401) {
    useSessionStore.setState({ isExpired: true });
  }
  throw error;
});

export async function restoreSession(keychain: Keychain): Promise<void> {
  const [deviceId, user, token] = await Promise.all([
    loadDeviceId(),
    readJson<User>(deviceStorage, SIGNED_IN_USER_KEY),
    // An unreadable keychain is treated as an expired session.
    keychain.loadToken().catch(() => null),
  ]);
  useSessionStore.setState({
    isRestored: true,
    deviceId,
    user,
    // The iOS keychain outlives an uninstall, and the stored user does not.
    token: user && token,
    isExpired: user !== null && token === null,
  });
}

export async function startSession(
  keychain: Keychain,
  { token, user }: Schemas['AuthSession'],
): Promise<void> {
  // In this order, a crash never leaves one user's queue paired with another user's token.
  await keychain.deleteToken();
  await deviceStorage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(user));
  await keychain.saveToken(token);
  useSessionStore.setState({ user, token, isExpired: false });
}

export async function storeUser(user: User): Promise<void> {
  await deviceStorage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(user));
  useSessionStore.setState({ user });
}

/** Signs out, also offline. UserSession then deletes the user's cache and keeps their queue. */
export async function endSession(keychain: Keychain): Promise<void> {
  // A token that cannot be revoked now is deleted from the phone and expires on the server.
  await revokeToken().catch(() => undefined);
  await keychain.deleteToken();
  await deviceStorage.removeItem(SIGNED_IN_USER_KEY);
  useSessionStore.setState({ user: null, token: null, isExpired: false });
}

async function loadDeviceId(): Promise<string> {
  const storedId = await deviceStorage.getItem(DEVICE_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const deviceId = generateUuid();
  await deviceStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
