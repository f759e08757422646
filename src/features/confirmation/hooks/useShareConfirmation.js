import { useMutation } from '@tanstack/react-query';

import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { renderDocument } from '../renderDocument.js';
import { renderMessage } from '../renderMessage.js';

/** Returns the mutation that opens the share sheet; its variable is `message` or `pdf`. */
export function useShareConfirmation({ confirmation, logoDataUri, fileName }) {
  const { fileSharing, pdfPrinter, crashReporter } = useServices();
  const formatter = useFormatter();

  async function sharePdf() {
    const uri = await pdfPrinter.createPdf(renderDocument(confirmation, formatter, logoDataUri));
    await fileSharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
  }

  function shareMessage() {
    return fileSharing.shareText(renderMessage(confirmation, formatter));
  }

  return useMutation({
    mutationFn: (format) => (format === 'pdf' ? sharePdf() : shareMessage()),
    onError: (error) => crashReporter.captureError(error),
  });
}
