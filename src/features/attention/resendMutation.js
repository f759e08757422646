/** Rejections whose cause is the server's state, so that the same values can succeed later. */
const RESENDABLE_ERROR_CODES = ['server_restored', 'server_error'];

export function canResendMutation({ type, error }) {
  return type !== 'swap' && RESENDABLE_ERROR_CODES.includes(error.code);
}

/** Enqueues a rejected `put` or `delete` again, which also removes its rejection. */
export function resendMutation(recordActions, { type, entity, record }) {
  const actionsByEntity = {
    unit: { save: recordActions.saveUnit, remove: recordActions.deleteUnit },
    reservation: { save: recordActions.saveReservation, remove: recordActions.deleteReservation },
    payment: { save: recordActions.savePayment, remove: recordActions.deletePayment },
    settings: { save: recordActions.updateSettings },
  };
  const { save, remove } = actionsByEntity[entity];
  return type === 'put' ? save(record) : remove(record.id);
}
