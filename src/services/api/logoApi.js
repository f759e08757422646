const LOGO_PATH = '/settings/logo';
const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<import('./schema').components['schemas']['Logo']>} */
export function fetchLogo(apiClient) {
  return apiClient.request({ method: 'GET', url: LOGO_PATH });
}

/** `file` is a result of the file picker. */
export function uploadLogo(apiClient, file) {
  const formData = new FormData();
  formData.append('file', file.formDataPart);
  return apiClient.request({
    method: 'PUT',
    url: LOGO_PATH,
    data: formData,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function deleteLogo(apiClient) {
  return apiClient.request({ method: 'DELETE', url: LOGO_PATH });
}
