import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import type { DeviceAdapters } from '../src/adapters/types';
import { httpClient } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import type { Event } from '../src/api/types';
import { App } from '../src/App';
import { deviceStorage } from '../src/db/storage';
import { useNetworkStore } from '../src/stores/network';
import { startSession, useSessionStore } from '../src/stores/session';
import { createFakeAdapters } from './fakeAdapters';
import type { InMemoryServer } from './server/InMemoryServer';

configure({ asyncUtilTimeout: 10_000 });

interface RenderOptions {
  isSignedIn?: boolean;
  adapters?: Partial<DeviceAdapters>;
}

/** Renders the whole app against `server`, on a phone with empty storage. */
export async function renderApp(
  server: InMemoryServer,
  { isSignedIn = true, adapters: overrides }: RenderOptions = {},
): Promise<DeviceAdapters> {
  const adapters = createFakeAdapters(overrides);
  httpClient.defaults.adapter = server.adapter;
  queryClient.clear();
  onlineManager.setOnline(true);
  await deviceStorage.removeMany(await deviceStorage.getAllKeys());
  if (isSignedIn) {
    await startSession(adapters.keychain, { token: 'token', user: server.user });
  }
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<App adapters={adapters} serverUrl="http://server.test" />);
  await act(async () => undefined);
  return adapters;
}

/** Renders the app and opens an upcoming or live event. */
export async function renderEvent(
  server: InMemoryServer,
  event: Event,
  options?: RenderOptions,
): Promise<DeviceAdapters> {
  const adapters = await renderApp(server, options);
  await pressButton(new RegExp(event.name));
  return adapters;
}

/** Presses the last matching button, which is the topmost one when a sheet or dialog is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  // A handler may wait for a dialog's answer, so its promise is not awaited.
  await act(async () => {
    fireEvent.press(buttons.at(-1)!);
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setOnline(server: InMemoryServer, isOnline: boolean): Promise<void> {
  server.network = isOnline ? 'up' : 'down';
  await act(async () => {
    useNetworkStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
}
