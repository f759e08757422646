import { render, screen } from '@testing-library/react-native';

import {
  createConnectedServices,
  OWNER_CREDENTIALS,
} from '../../../../test/createSignedInServices.js';
import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import { createInMemoryServer } from '../../../../test/server/createInMemoryServer.js';
import App from '../../../App.jsx';

function renderSignedOutApp() {
  const server = createInMemoryServer();
  server.createAccount(OWNER_CREDENTIALS);
  render(<App services={createConnectedServices(server)} />);
  return server;
}

async function submitCredentials({ email, password }, buttonLabel = 'Sign in') {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl(buttonLabel);
}

test('signing in opens the timeline', async () => {
  renderSignedOutApp();

  await submitCredentials(OWNER_CREDENTIALS);

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeSelected();
});

test('a malformed email is reported without a request', async () => {
  const server = renderSignedOutApp();

  await submitCredentials({ ...OWNER_CREDENTIALS, email: 'owner' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your email address.');
  expect(server.requests).toEqual([]);
});

test('signing in offline names the connection and keeps the password', async () => {
  renderSignedOutApp().isOffline = true;

  await submitCredentials(OWNER_CREDENTIALS);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(OWNER_CREDENTIALS.password);
});

test('a field message of the server appears instead of its general message', async () => {
  renderSignedOutApp().rejection = {
    status: 422,
    code: 'validation_failed',
    message: 'Check the marked fields.',
    fields: { password: 'This password is too common.' },
  };
  await pressControl('Create an account');

  await submitCredentials({ email: 'new@example.com', password: 'password' }, 'Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent('This password is too common.');
});
