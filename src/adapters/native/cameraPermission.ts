import { Platform } from 'react-native';
import { check, PERMISSIONS, type PermissionStatus, request } from 'react-native-permissions';
import type { CameraPermission } from '../types';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// On Android, `check` returns "denied" both before the first request and after a refusal.
let wasRequested = false;

export async function checkCameraPermission(): Promise<CameraPermission> {
  return convertStatus(await check(CAMERA));
}

export async function requestCameraPermission(): Promise<CameraPermission> {
  wasRequested = true;
  return convertStatus(await request(CAMERA));
}

function convertStatus(status: PermissionStatus): CameraPermission {
  switch (status) {
    case 'granted':
    case 'limited':
      return 'granted';
    case 'denied':
      return wasRequested ? 'denied' : 'undetermined';
    case 'blocked':
      return 'denied';
    case 'unavailable':
      return 'unavailable';
  }
}
