import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { ReportRenderer } from '../ports/ReportRenderer';
import { prepareDataFile } from './dataDirectory';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Applies on iOS only. Android takes the same margins from the report's `@page` rule. */
const MARGINS_POINTS = { top: 40, right: 43, bottom: 48, left: 43 };

export function createReportRenderer(): ReportRenderer {
  return {
    async renderReport(html, path) {
      const { uri } = await printToFileAsync({
        html,
        ...A4_SIZE_POINTS,
        margins: MARGINS_POINTS,
        // Android's WebView otherwise scales the text by the system font size.
        textZoom: 100,
      });
      await new File(uri).move(prepareDataFile(path), { overwrite: true });
      return { extension: 'pdf', mimeType: 'application/pdf' };
    },
  };
}
