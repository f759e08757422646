import assert from 'node:assert/strict';

function getRecordIds({ record, otherRecord, otherRecordId = otherRecord?.id }) {
  return otherRecordId ? [record.id, otherRecordId].sort() : [record.id];
}

function getEditKey(edit) {
  return `${getRecordIds(edit)} ${edit.record.updatedAt}`;
}

function getRequestKey({ url, params, data }) {
  const { reservations, updatedAt } = data ? JSON.parse(data) : params;
  const recordIds = reservations?.map(({ id }) => id).sort() ?? url.split('/').at(-1);
  return `${recordIds} ${updatedAt}`;
}

/**
 * Follows one device's edits from the outside, by what Save returned, what the server returned and
 * what the owner was shown, in order to check the guarantee that no edit is lost.
 */
export function createEditLedger() {
  /** Only the latest edit of a record matters, because it contains the earlier ones. */
  const latestEdits = new Map();
  const acceptedKeys = new Set();
  const abandonedRecordIds = new Set();

  /** Also takes a save during which the device crashed: that one may be stored or not. */
  function hasLaterKey(keys, edit) {
    const [recordIds] = getEditKey(edit).split(' ');
    return [...keys].some((key) => key.startsWith(`${recordIds} `) && key >= getEditKey(edit));
  }

  return {
    /** `seenRecords` are all the versions that the device showed before `edit`. */
    recordEdit(edit, seenRecords) {
      for (const { id, updatedAt } of seenRecords) {
        assert.ok(
          !getRecordIds(edit).includes(id) || updatedAt < edit.record.updatedAt,
          `Lost edit: ${getEditKey(edit)} is not later than the version that it replaces.`,
        );
      }
      latestEdits.set(String(getRecordIds(edit)), edit);
    },

    recordResponse(config, { status }) {
      if (status < 300 && config.method !== 'get' && !config.url.startsWith('/auth/')) {
        acceptedKeys.add(getRequestKey(config));
      }
      if (status === 204) {
        abandonedRecordIds.add(config.url.split('/').at(-1));
      }
    },

    recordDiscard(rejection) {
      latestEdits.delete(String(getRecordIds(rejection)));
      abandonedRecordIds.add(rejection.recordId);
    },

    /** Call it once `device` has nothing left to send. */
    assertNoLostEdit(device, serverReservationIds) {
      const rejections = device.listRejections();
      const isWithUnsentReservation = ({ id, reservationId }) =>
        (abandonedRecordIds.has(reservationId) && !serverReservationIds.has(reservationId)) ||
        (rejections.some(({ recordId }) => recordId === reservationId) &&
          device.getRecords().recordsById.payment.has(id));
      for (const edit of latestEdits.values()) {
        assert.ok(
          hasLaterKey(acceptedKeys, edit) ||
            hasLaterKey(rejections.map(getEditKey), edit) ||
            (edit.entity === 'payment' && isWithUnsentReservation(edit.record)),
          `Lost edit: ${edit.type} ${edit.entity} ${getEditKey(edit)} was neither accepted nor shown.`,
        );
      }
    },
  };
}
