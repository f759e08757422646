import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { useRecordActions } from '../../../hooks/useRecordActions.js';
import { deleteLogo, uploadLogo } from '../../../services/api/logoApi.js';
import { showToast } from '../../../utils/toasts.js';

export const MAX_LOGO_MEGABYTES = 10;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Changes the logo on the server at once, and pulls the settings that name the new one. */
export function useLogoActions() {
  const { filePicker, crashReporter } = useServices();
  const apiClient = useApiClient();
  const { syncNow } = useRecordActions();
  const [errorMessage, setErrorMessage] = useState(null);

  function createMutationOptions(mutationFn, successMessage) {
    return {
      mutationFn,
      onMutate: () => setErrorMessage(null),
      onError: (error) => setErrorMessage(error.message),
      async onSuccess() {
        await syncNow();
        showToast({ type: 'success', message: successMessage });
      },
    };
  }

  const upload = useMutation(
    createMutationOptions((file) => uploadLogo(apiClient, file), 'Logo saved'),
  );
  const removal = useMutation(createMutationOptions(() => deleteLogo(apiClient), 'Logo removed'));

  async function chooseLogo() {
    try {
      const file = await filePicker.pickImage();
      if (file?.size > MAX_LOGO_MEGABYTES * BYTES_PER_MEGABYTE) {
        setErrorMessage(`Choose an image of at most ${MAX_LOGO_MEGABYTES} MB.`);
      } else if (file) {
        upload.mutate(file);
      }
    } catch (error) {
      crashReporter.captureError(error);
      setErrorMessage('This image couldn’t be opened. Try another one.');
    }
  }

  return {
    chooseLogo,
    removeLogo: () => removal.mutate(),
    isUploading: upload.isPending,
    isRemoving: removal.isPending,
    errorMessage,
  };
}
