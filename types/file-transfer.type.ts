export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A path of `FileSystem`: the source of an upload, or the destination of a download. */
  path: string;
  /** After an abort the promise rejects or never settles. */
  signal: AbortSignal;
  /** `totalBytes` is not positive when the size is unknown. */
  onProgress: (transferredBytes: number, totalBytes: number) => void;
}

/** Streams a file to or from the disk. A call resolves for every HTTP status, and rejects when none arrives. */
export interface FileTransfer {
  /** Sends the file as the body of a PUT request. */
  uploadFile(request: TransferRequest): Promise<{ status: number; body: string }>;
  /** Writes the file only for a 2xx status. The body of another response is not available. */
  downloadFile(request: TransferRequest): Promise<{ status: number }>;
}
