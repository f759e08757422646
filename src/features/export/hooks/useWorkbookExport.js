import { useState } from 'react';

import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { waitForPaint } from '../../../utils/waitForPaint.js';
import { buildReservationWorkbook } from '../reservationWorkbook.js';
import { XLSX_MIME_TYPE } from '../xlsxParts.js';

function buildFileName(range, today) {
  return `Stayline reservations ${range ? `${range.start} to ${range.end}` : today}.xlsx`;
}

/** Shares `reservations` as a workbook. `status` is "idle", "exporting" or "failed". */
export function useWorkbookExport(reservations, range) {
  const { crashReporter, fileSharing } = useServices();
  const today = useToday();
  const readRecords = useRecordReader();
  const [status, setStatus] = useState('idle');

  async function exportWorkbook() {
    setStatus('exporting');
    try {
      // jszip blocks the JavaScript thread, so the progress state has to be on screen first.
      await waitForPaint();
      const { unitsById, paymentsByReservationId } = readRecords();
      const bytes = await buildReservationWorkbook({
        reservations,
        unitsById,
        paymentsByReservationId,
      });
      const fileName = buildFileName(range, today);
      await fileSharing.shareBytes({ bytes, fileName, mimeType: XLSX_MIME_TYPE });
      setStatus('idle');
    } catch (error) {
      crashReporter.captureError(error);
      setStatus('failed');
    }
  }

  return { status, exportWorkbook };
}
