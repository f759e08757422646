import { useRejectedMutations } from './useRecords.js';

/** Returns the rejected `put` mutation of the record with `recordId`, if it has one. */
export function useRejectedEdit(recordId) {
  return useRejectedMutations().find(
    (mutation) => mutation.type === 'put' && mutation.recordId === recordId,
  );
}
