import { AxiosError } from 'axios';
import { httpClient } from '../../src/api/client';
import { useDeviceSettings } from './deviceState';

/** Makes NetInfo report no connection, and HTTP requests fail, while airplane mode is on. */
export function installAirplaneMode(): void {
  const getBrowserState = Object.getOwnPropertyDescriptor(Navigator.prototype, 'onLine')!.get!;
  Object.defineProperty(navigator, 'onLine', {
    get: () => !useDeviceSettings.getState().isAirplaneMode && getBrowserState.call(navigator),
  });

  httpClient.interceptors.request.use(config => {
    if (useDeviceSettings.getState().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });

  useDeviceSettings.subscribe(({ isAirplaneMode }, previous) => {
    if (isAirplaneMode !== previous.isAirplaneMode) {
      (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
      window.dispatchEvent(new Event(isAirplaneMode ? 'offline' : 'online'));
    }
  });
}
