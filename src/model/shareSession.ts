export interface DownloadEvent {
  clientIp: string;
  /** 'zip', or the id of a document. */
  file: string;
  bytesSent: number;
  totalBytes: number;
  status: 'started' | 'complete' | 'aborted';
  /** ISO datetime. */
  at: string;
}

export interface ShareSession {
  state: 'idle' | 'checkingNetwork' | 'serving' | 'noWifi' | 'error' | 'stopped';
  ip: string | null;
  port: number;
  zipPath: string | null;
  zipBytes: number;
  downloads: DownloadEvent[];
}
