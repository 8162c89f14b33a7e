/** Exits the process when `script` ends. A failure prints its message without a stack trace. */
export function runScript(script: () => Promise<void>): void {
  script().then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
