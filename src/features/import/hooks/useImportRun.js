import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { createImport } from '../../../services/api/importApi.js';
import { buildImportRequest } from '../rowReview.js';

/** Sends a reviewed file and pulls the result. A retry repeats the request with the same id. */
export function useImportRun() {
  const apiClient = useApiClient();
  const { createId } = useServices();
  const { syncNow } = useRecordActions();
  const playHaptic = useHaptics();
  const isRunningRef = useRef(false);
  const [progress, setProgress] = useState({ stageIndex: 0, uploadRatio: 0 });

  function handleUploadProgress({ progress: uploadRatio = 0 }) {
    setProgress({ stageIndex: uploadRatio < 1 ? 0 : 1, uploadRatio });
  }

  const mutation = useMutation({
    mutationFn: async (request) => {
      setProgress({ stageIndex: 0, uploadRatio: 0 });
      // The rows can refer to units that are still in the outbox.
      await syncNow();
      const batch = await createImport(apiClient, request, handleUploadProgress);
      setProgress({ stageIndex: 2, uploadRatio: 1 });
      return batch;
    },
    // After a rejection, the pull brings the reservation or unit that caused it.
    onSettled: async (batch) => {
      await syncNow();
      isRunningRef.current = false;
      playHaptic(batch ? 'success' : 'warning');
    },
  });

  function sendRequest(request) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate(request);
    }
  }

  return {
    status: mutation.status,
    batch: mutation.data,
    error: mutation.error,
    progress,
    startImport: (review, fileName) => sendRequest(buildImportRequest(review, fileName, createId)),
    retryImport: () => sendRequest(mutation.variables),
    resetImport: mutation.reset,
  };
}
