function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Lists the scheduled reminders; a click on one acts as a tap on its notification. */
function showReminderDialog(scheduler) {
  const dialog = createElement('dialog', {
    style: 'font: 14px system-ui',
    textContent: `Scheduled reminders: ${scheduler.reminders.length} (Esc closes)`,
    onclose: () => dialog.remove(),
  });
  for (const { reservationId, fireAt, title, body } of scheduler.reminders) {
    const button = createElement('button', {
      style: 'display: block; width: 100%; margin-top: 8px; padding: 8px; text-align: left',
      innerText: `${fireAt.toLocaleString()}\n${title}\n${body}`,
      onclick() {
        dialog.close();
        scheduler.emitTap(reservationId);
      },
    });
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
}

/** Alt+S shakes the device and Alt+R lists the reminders. */
export function installKeyboardShortcuts({ scheduler, shakeDetector }) {
  const actionsByKeyCode = {
    KeyS: () => shakeDetector.emitShake(),
    KeyR: () => showReminderDialog(scheduler),
  };

  function handleKeyDown(event) {
    if (!event.altKey || !(event.code in actionsByKeyCode)) return;
    event.preventDefault();
    actionsByKeyCode[event.code]();
  }

  // In the capture phase, because a focused TextInput stops the propagation of key events.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}
