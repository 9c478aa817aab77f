import { NativeModules } from 'react-native';
import { serverUrl } from '../../app.json';

const DEVELOPMENT_SERVER_PORT = 8000;

/**
 * Returns `serverUrl` from app.json. When that is empty, a debug build uses the computer that
 * serves its bundle, which is right for a simulator and for a phone on the LAN.
 */
export function getServerUrl(): string {
  if (serverUrl) {
    return serverUrl;
  }
  if (!__DEV__) {
    throw new Error('A release build requires serverUrl in app.json.');
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
