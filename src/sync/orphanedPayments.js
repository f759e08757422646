/**
 * Returns the payment mutations that can never be sent now that `removedMutation` is gone, because
 * their reservation is neither on the server nor in another mutation.
 */
export function listOrphanedPayments(replica, { entity, recordId }) {
  if (entity !== 'reservation' || replica.getServerRecord(entity, recordId)) {
    return [];
  }
  const mutations = replica.listMutations();
  if (mutations.some((mutation) => mutation.type === 'put' && mutation.recordId === recordId)) {
    return [];
  }
  return mutations.filter(({ record }) => record.reservationId === recordId);
}
