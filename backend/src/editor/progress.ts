const LOG_INTERVAL_MS = 2000;

/** Returns a function to call after each item. It rewrites one line on a terminal, and adds occasional lines to a log. */
export function createProgress(label: string, totalCount: number): () => void {
  let doneCount = 0;
  let lastLogTime = performance.now();
  return () => {
    doneCount += 1;
    const line = `${label}: ${doneCount}/${totalCount}`;
    const isDone = doneCount === totalCount;
    if (process.stderr.isTTY) {
      process.stderr.write(`\r${line}${isDone ? '\n' : ''}`);
    } else if (isDone || performance.now() - lastLogTime >= LOG_INTERVAL_MS) {
      lastLogTime = performance.now();
      process.stderr.write(`${line}\n`);
    }
  };
}
