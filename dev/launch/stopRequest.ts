/** Resolves on Ctrl-C, on a signal to end, or when the parent process has gone. */
export function stopRequest(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
    // npm hands SIGTERM to a shell, and Debian's ends without handing it on.
    const parent = process.ppid;
    setInterval(() => process.ppid !== parent && resolve(), 250);
  });
}
