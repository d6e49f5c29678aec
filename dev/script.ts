/** Runs a script's main function, and ends a failure with its message instead of a stack. */
export function runScript(main: () => Promise<unknown>) {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
