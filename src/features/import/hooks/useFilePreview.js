import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { fetchPreview } from '../../../services/api/importApi.js';
import { showToast } from '../../../utils/toasts.js';

const MAX_FILE_SIZE = 10 * 1024 * 1024;

/** The server stops reporting a question once it is answered, but the answer stays editable. */
function keepAnsweredQuestions(preview, previousPreview, options) {
  const statusLabels = [...Object.keys(options.statusMapping ?? {}), ...preview.unknownStatuses];
  return {
    ...preview,
    ambiguousDate: (options.dateOrder ? previousPreview : preview).ambiguousDate,
    ambiguousAmount: (options.decimalSeparator ? previousPreview : preview).ambiguousAmount,
    unknownStatuses: statusLabels.sort(),
  };
}

/** Holds the chosen file and its preview. A change of `options` that fails is reverted. */
export function useFilePreview() {
  const apiClient = useApiClient();
  const { crashReporter, filePicker } = useServices();
  const [accepted, setAccepted] = useState(null);
  const [uploadRatio, setUploadRatio] = useState(0);
  const mutation = useMutation({
    mutationFn: ({ file, options }) => {
      if (file.size > MAX_FILE_SIZE) {
        throw new RangeError('This file is larger than 10 MB. Split it and import each part.');
      }
      return fetchPreview(apiClient, file, options, (event) => setUploadRatio(event.progress ?? 0));
    },
  });
  const currentFile = mutation.variables?.file;
  const currentOptions = (mutation.isError && accepted ? accepted : mutation.variables)?.options;

  function loadPreview(file, options, previousPreview) {
    setUploadRatio(0);
    mutation.mutate(
      { file, options },
      {
        onSuccess: (preview) =>
          setAccepted({
            options,
            preview: keepAnsweredQuestions(preview, previousPreview, options),
          }),
        onError: ({ message }) => previousPreview && showToast({ type: 'error', message }),
      },
    );
  }

  async function chooseFile() {
    try {
      const file = await filePicker.pickSpreadsheet();
      if (file) {
        setAccepted(null);
        loadPreview(file, {}, null);
      }
    } catch (error) {
      crashReporter.captureError(error);
      showToast({ type: 'error', message: 'That file couldn’t be opened. Try again.' });
    }
  }

  return {
    file: currentFile,
    options: currentOptions,
    preview: accepted?.preview,
    error: mutation.error,
    isLoading: mutation.isPending,
    uploadRatio,
    chooseFile,
    changeOptions: (changes) =>
      loadPreview(currentFile, { ...currentOptions, ...changes }, accepted?.preview),
    selectSheet: (sheet) => loadPreview(currentFile, { sheet }, accepted.preview),
    closeFile() {
      mutation.reset();
      setAccepted(null);
    },
  };
}
