import { v5 } from 'uuid';

const NAMESPACE = '6f1d3c0a-52b7-4e19-9a44-c7a1f0e8b2d5';

/** An id that every phone and the server work out alike, so that they create one record. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(parts.join('/'), NAMESPACE);
}
