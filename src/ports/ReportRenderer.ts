export interface ReportRenderer {
  /** Renders self-contained `html` on A4 pages to the FileStore `path`, and returns the type of that file. */
  renderReport(html: string, path: string): Promise<{ extension: string; mimeType: string }>;
}
