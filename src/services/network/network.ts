export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** A hint to retry, never a gate: only a request's result proves the link. */
  onChange(listener: () => void): () => void;
}
