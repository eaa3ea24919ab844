export type Sharing = {
  /**
   * Opens the system share sheet for the local file at `uri`, and resolves when it closes. The
   * receiving app may read the file after that.
   */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
};
