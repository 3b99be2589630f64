export interface HttpRequestOptions {
  /** GET by default. */
  method?: string;
  headers?: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  /** By lowercase name. */
  headers: Record<string, string | undefined>;
  body: Uint8Array;
}
