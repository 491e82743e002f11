/** A count with its noun. English, German and Italian all keep the singular for exactly one. */
export function counter(locale: string): (count: number, one: string, many: string) => string {
  return (count, one, many) =>
    `${count < 1000 ? count : count.toLocaleString(locale)} ${count === 1 ? one : many}`;
}
