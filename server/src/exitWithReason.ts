/** Ends a command with one line that says what is wrong, and no stack trace. */
export function exitWithReason(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
