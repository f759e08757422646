import { replaceEqualDeep } from '@tanstack/react-query';

import { encodeEditableFields } from '../services/api/recordCodecs.js';

/** Whether `serverRecord` has the deletion state and every editable field of `localRecord`. */
export function matchesServerRecord(entity, localRecord, serverRecord) {
  const isDeletedOnServer = !serverRecord || Boolean(serverRecord.deletedAt);
  if (localRecord.deletedAt || isDeletedOnServer) {
    return Boolean(localRecord.deletedAt) === isDeletedOnServer;
  }
  const serverFields = encodeEditableFields(entity, serverRecord);
  const localFields = { ...serverFields, ...encodeEditableFields(entity, localRecord) };
  return replaceEqualDeep(serverFields, localFields) === serverFields;
}
