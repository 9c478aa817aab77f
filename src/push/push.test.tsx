import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import React from 'react';
import type { Socket } from 'socket.io-client';
import { FakePushGateway } from '../../dev/FakePushGateway';
import '../i18n';
import { usePreferencesStore } from '../stores/preferences';
import { PushBanner } from './PushBanner';
import { PushGatewayContext } from './PushGateway';
import { SocketPushGateway } from './SocketPushGateway';

const TEXT = 'Lunch is served';

describe('PushBanner', () => {
  async function renderBanner(isPushEnabled: boolean) {
    const gateway = new FakePushGateway();
    const onOpen = jest.fn();
    usePreferencesStore.setState({ isPushEnabled });
    render(
      <PushGatewayContext value={gateway}>
        <PushBanner onOpen={onOpen} />
      </PushGatewayContext>,
    );
    await act(() => gateway.sendAnnouncement('event', TEXT, { toSignage: false }));
    return { gateway, onOpen };
  }

  test('an opted-in device shows a push', async () => {
    await renderBanner(true);

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  test('a device that has not opted in shows nothing', async () => {
    await renderBanner(false);

    expect(screen.queryByText(TEXT)).toBeNull();
  });

  test('opting out unregisters the device', async () => {
    const { gateway } = await renderBanner(true);

    await act(async () => usePreferencesStore.setState({ isPushEnabled: false }));

    expect(gateway.listenersByDeviceId.size).toBe(0);
  });

  test('dismissing hides the push without opening it', async () => {
    const { onOpen } = await renderBanner(true);

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss announcement' }));

    expect(screen.queryByText(TEXT)).toBeNull();
    expect(onOpen).not.toHaveBeenCalled();
  });
});

test('SocketPushGateway registers again after each reconnection', () => {
  const socket = Object.assign(new EventEmitter(), { connected: true });
  const handleRegistration = jest.fn();
  socket.on('register_device', handleRegistration);
  new SocketPushGateway(socket as unknown as Socket).registerDevice('door-1', jest.fn());

  socket.emit('connect');

  expect(handleRegistration.mock.calls).toEqual([['door-1'], ['door-1']]);
});
