import { printToFileAsync } from 'expo-print';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export const pdfPrinter = {
  async createPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS });
    return uri;
  },
};
