import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { InMemoryServer, SIGN_IN_CODE } from '../../../test/server/InMemoryServer';

async function requestCode(server: InMemoryServer, email = server.user.email) {
  const adapters = await renderApp(server, { isSignedIn: false });
  await fillField('Email', email);
  await pressButton('Email me a code');
  return adapters;
}

test('stores the token in the keychain after the right code', async () => {
  const { keychain } = await requestCode(new InMemoryServer());

  await fillField('Sign-in code', SIGN_IN_CODE);

  expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
  expect(await keychain.loadToken()).not.toBeNull();
});

test('asks a new account for a display name', async () => {
  await requestCode(new InMemoryServer(), 'new@example.org');

  await fillField('Sign-in code', SIGN_IN_CODE);

  expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  await requestCode(new InMemoryServer());

  await fillField('Sign-in code', '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('shows an invalid address beside the field and sends nothing', async () => {
  const server = new InMemoryServer();

  await requestCode(server, 'maya@example');

  expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('sends one request on a double tap', async () => {
  const server = new InMemoryServer();
  await renderApp(server, { isSignedIn: false });
  await fillField('Email', server.user.email);

  const button = screen.getByRole('button', { name: 'Email me a code' });
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Check your email');
  expect(server.listBodies('post /auth/request')).toHaveLength(1);
});

test('offers a retry when the request times out after 15 s', async () => {
  const server = new InMemoryServer();
  server.network = 'hanging';
  server.waitForTimeout = jest.fn().mockResolvedValue(undefined);

  await requestCode(server);

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(server.waitForTimeout).toHaveBeenCalledWith(15_000);
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeEnabled();
});

test('asks for a new sign-in when the session has expired', async () => {
  const server = new InMemoryServer();
  server.isSessionExpired = true;

  await renderApp(server);

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
});
