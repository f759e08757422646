import { act, screen } from '@testing-library/react-native';

import { buildUnit } from '../../../../test/builders.js';
import { openMenuEntry, pressControl, renderApp } from '../../../../test/renderApp.jsx';
import { expectServerRecords } from '../../../../test/reservationForm.js';

const LOFT = buildUnit({ name: 'Loft' });

async function deleteUnitWhileFormIsOpen() {
  const { server } = await renderApp({ units: [LOFT] });
  await openMenuEntry('Units');
  await pressControl('Edit Loft');
  const deletedAt = new Date().toISOString();
  await act(async () => server.writeRecords('unit', [{ id: LOFT.id, deletedAt }]));
  return { server, notice: await screen.findByText(/has been deleted/) };
}

test('the open form of a deleted unit says so', async () => {
  const { notice } = await deleteUnitWhileFormIsOpen();

  expect(notice).toHaveTextContent('This unit has been deleted. Saving restores it.');
});

test('saving the form of a deleted unit restores it', async () => {
  const { server } = await deleteUnitWhileFormIsOpen();

  await pressControl('Save');

  await expectServerRecords(server, 'unit', [{ id: LOFT.id, deletedAt: null }]);
});
