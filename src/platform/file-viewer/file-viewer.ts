export interface ViewableFile {
  uri: string;
  mime: string;
  fileName: string;
}

export interface FileViewer {
  /** Opens the system viewer. Rejects with "no-viewer" if no app can display the file. */
  openFile: (file: ViewableFile) => Promise<void>;
  /** Opens the system share sheet. */
  shareFile: (file: ViewableFile) => Promise<void>;
}
