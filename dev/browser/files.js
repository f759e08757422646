import { captureRef } from 'react-native-view-shot';

function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function createBlobUri(content, mimeType) {
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}

function pickFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, formDataPart: file });
    });
    input.click();
  });
}

export const filePicker = {
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx,.xls,.ods'),
  pickImage: () => pickFile('image/*'),
};

export const viewCapture = {
  captureView: (viewRef, size) =>
    captureRef(viewRef, { format: 'png', result: 'data-uri', ...size }),
};

/** A page cannot write a PDF, so the URI holds the HTML and sharing it opens the print dialog. */
export const pdfPrinter = {
  createPdf: async (html) => createBlobUri(html, 'text/html;charset=utf-8'),
};

function openPrintDialog(uri) {
  const printWindow = window.open(uri);
  printWindow.addEventListener('load', () => printWindow.print());
}

/** Downloads what a phone passes to its share sheet. */
export function createBrowserFileSharing() {
  const sharedTexts = [];
  return {
    sharedTexts,
    async shareBytes({ bytes, fileName, mimeType }) {
      downloadFile(createBlobUri(bytes, mimeType), fileName);
    },
    async shareFile({ uri, fileName, mimeType }) {
      if (mimeType === 'application/pdf') openPrintDialog(uri);
      else downloadFile(uri, fileName);
    },
    async shareText(text) {
      sharedTexts.push(text);
      downloadFile(createBlobUri(text, 'text/plain'), 'message.txt');
    },
  };
}

export function createBrowserPhotoLibrary({ permission = 'granted' } = {}) {
  return {
    async saveImage(uri) {
      if (permission !== 'granted') return 'denied';
      downloadFile(uri, 'photo.png');
      return 'saved';
    },
  };
}
