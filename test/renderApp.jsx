import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createSignedInServices } from './createSignedInServices.js';
import App from '../src/App.jsx';

/** Renders the whole app, signed in, on the records and fakes of `createSignedInServices`. */
export async function renderApp(options) {
  const { services, server } = await createSignedInServices(options);
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Menu' });
  return { services, server };
}

/** `userEvent` advances timers outside `act`, so React may still have their updates to render. */
function flushUpdates() {
  return act(async () => {});
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function openMenuEntry(label) {
  await pressControl('Menu');
  await pressControl(label);
}
