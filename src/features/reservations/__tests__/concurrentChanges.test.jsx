import { act, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../../test/renderApp.jsx';
import {
  expectServerRecords,
  GARDEN_VILLA,
  LOFT,
  pickDates,
  pickUnit,
  renderEditForm,
  renderNewForm,
  waitForFormToClose,
} from '../../../../test/reservationForm.js';

function writeOnServer(server, entity, fields) {
  return act(async () => server.writeRecords(entity, [fields]));
}

async function openRejectedEdit(guestName) {
  await pressControl(/^Needs attention/);
  await pressControl(`Review ${guestName}`);
}

describe('a change from another device while the form is open', () => {
  test('survives a save of other fields', async () => {
    const { server, reservation } = await renderEditForm();
    await fillField('Description', 'Needs a cot');

    await writeOnServer(server, 'reservation', {
      id: reservation.id,
      checkOut: '2031-06-15',
      guestPhone: '555 0100',
    });
    await screen.findByRole('button', { name: 'Check-out, Sun 15 Jun' });
    await pressControl('Save');

    await expectServerRecords(server, 'reservation', [
      { description: 'Needs a cot', checkOut: '2031-06-15', guestPhone: '555 0100' },
    ]);
  });

  test('never replaces what the owner has typed, also the second time', async () => {
    const { server, reservation } = await renderEditForm();
    await fillField('Guest name', 'Marta Costa');

    for (const description of ['First edit', 'Second edit']) {
      const fields = { id: reservation.id, guestName: 'M. Silva', description };
      await writeOnServer(server, 'reservation', fields);
      await screen.findByDisplayValue(description);
    }

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Marta Costa');
  });

  test('is not an unsaved change', async () => {
    const { server, reservation } = await renderEditForm();
    await writeOnServer(server, 'reservation', { id: reservation.id, description: 'Late arrival' });
    await screen.findByDisplayValue('Late arrival');

    await pressControl('Close');

    await waitForFormToClose();
  });

  test('that deletes the reservation keeps the form, and Save restores it', async () => {
    const { server, reservation } = await renderEditForm();
    await fillField('Description', 'Needs a cot');

    const deletedAt = '2031-06-01T08:00:00.000Z';
    await writeOnServer(server, 'reservation', { id: reservation.id, deletedAt });
    await screen.findByText('This reservation has been deleted. Saving restores it.');
    await pressControl('Save');

    await expectServerRecords(server, 'reservation', [
      { description: 'Needs a cot', deletedAt: null },
    ]);
  });
});

describe('a rejected edit', () => {
  async function renderRejectedEdit() {
    const app = await renderEditForm();
    app.server.rejection = {
      status: 422,
      code: 'validation_failed',
      message: 'Check the email address.',
      fields: { guestEmail: 'Enter a valid email address.' },
    };
    await fillField('Guest name', 'Marta Costa');
    await pressControl('Save');
    await openRejectedEdit('Marta Costa');
    app.server.rejection = null;
    return app;
  }

  test('opens with the rejected values and the server’s messages', async () => {
    await renderRejectedEdit();

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Marta Costa');
    expect(screen.getByText('This change wasn’t saved. Check the email address.')).toBeVisible();
    expect(screen.getByText('Enter a valid email address.')).toBeVisible();
  });

  test('can be saved again', async () => {
    const { server } = await renderRejectedEdit();

    await pressControl('Save');

    await expectServerRecords(server, 'reservation', [{ guestName: 'Marta Costa' }]);
  });

  test('can be discarded', async () => {
    await renderRejectedEdit();

    await pressControl('Discard this change');
    await pressControl('Discard change');

    expect(await screen.findByText('All clear')).toBeVisible();
  });

  test('opens with no unit selected when its unit is missing', async () => {
    const { server, services } = await renderNewForm({ units: [GARDEN_VILLA, LOFT] });
    await act(async () => services.network.setOnline(false));
    await fillField('Guest name', 'Marta Silva');
    await pickUnit('Loft');
    await pickDates('10 June', '13 June');
    await pressControl('Save');
    await writeOnServer(server, 'unit', { id: LOFT.id, deletedAt: '2031-06-01T08:00:00.000Z' });
    await act(async () => services.network.setOnline(true));

    await openRejectedEdit('Marta Silva');

    expect(await screen.findByRole('button', { name: 'Unit, Choose' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Check-in, Tue 10 Jun' })).toBeVisible();
  });
});
