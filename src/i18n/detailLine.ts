/** The parts that are there, on one line with dots between them. */
export function detailLine(parts: readonly unknown[]): string {
  return parts.filter(Boolean).join(' · ');
}
