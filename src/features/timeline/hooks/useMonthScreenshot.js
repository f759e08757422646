import { useRef, useState } from 'react';

import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useRecordReader } from '../../../hooks/useRecords.js';
import { showToast } from '../../../utils/toasts.js';
import { waitForPaint } from '../../../utils/waitForPaint.js';
import { getMonthImageLayout, paginateUnits } from '../monthImageLayout.js';

/**
 * `captureMonth(month)` saves the month to Photos, or shares it if permission is denied. While it
 * runs, the caller renders `<MonthImage {...imageProps} />`, with a new key for each page.
 */
export function useMonthScreenshot() {
  const { crashReporter, fileSharing, photoLibrary, viewCapture } = useServices();
  const { formatMonth } = useFormatter();
  const readRecords = useRecordReader();
  const imageRef = useRef(null);
  const [imageProps, setImageProps] = useState(null);

  async function capturePage(page) {
    await new Promise((resolve) => setImageProps({ ...page, ref: imageRef, onLayout: resolve }));
    // The layout event precedes the mounting of the native views.
    await waitForPaint();
    const { pixelSize } = getMonthImageLayout(page.month, page.units.length);
    return viewCapture.captureView(imageRef, pixelSize);
  }

  async function savePage(page) {
    const uri = await capturePage(page);
    const result = await photoLibrary.saveImage(uri);
    if (result === 'denied') {
      const suffix = page.pageCount > 1 ? `-${page.pageNumber}` : '';
      const fileName = `stayline-${page.month}${suffix}.png`;
      await fileSharing.shareFile({ uri, fileName, mimeType: 'image/png' });
    }
    return result;
  }

  async function captureMonth(month) {
    const pages = paginateUnits(readRecords().units);
    const pageCount = pages.length;
    try {
      const results = [];
      for (const [pageIndex, units] of pages.entries()) {
        results.push(await savePage({ month, units, pageNumber: pageIndex + 1, pageCount }));
      }
      if (!results.includes('denied')) {
        const suffix = pageCount > 1 ? ` as ${pageCount} images` : '';
        showToast({ type: 'success', message: `${formatMonth(month)} saved to Photos${suffix}` });
      }
    } catch (error) {
      crashReporter.captureError(error);
      showToast({ type: 'error', message: 'The image couldn’t be saved. Please try again.' });
    }
    setImageProps(null);
  }

  return { captureMonth, imageProps };
}
