import { replaceEqualDeep } from '@tanstack/react-query';

import { encodeEditableFields } from '../services/api/recordCodecs.js';

/** The calendar feed of a platform reservation, not the owner, sets its dates and cancellation. */
function pickFeedOwnedFields(localRecord, { calendarFeedId, checkIn, checkOut, status }) {
  if (!calendarFeedId) {
    return {};
  }
  const isCancellation = [status, localRecord.status].includes('cancelled');
  return isCancellation ? { checkIn, checkOut, status } : { checkIn, checkOut };
}

/** Whether `serverRecord` has the deletion state and every editable field of `localRecord`. */
export function matchesServerRecord(entity, localRecord, serverRecord) {
  const isDeletedOnServer = !serverRecord || Boolean(serverRecord.deletedAt);
  if (localRecord.deletedAt || isDeletedOnServer) {
    return Boolean(localRecord.deletedAt) === isDeletedOnServer;
  }
  const serverFields = encodeEditableFields(entity, serverRecord);
  const localFields = {
    ...serverFields,
    ...encodeEditableFields(entity, localRecord),
    ...pickFeedOwnedFields(localRecord, serverRecord),
  };
  return replaceEqualDeep(serverFields, localFields) === serverFields;
}
