const ENTRY_PATTERN = /<script src="([^"]+\.bundle\?[^"]+)"/;
const WORKER_PATTERN = /(?<=")\/[^"\s]+\.worker\.bundle\?[^"]+/g;

/** Makes Metro compile the web app and its workers, which otherwise delay their first use. */
export async function warmBundles(origin: string): Promise<void> {
  const fetchText = async (path: string): Promise<string> => (await fetch(origin + path)).text();
  const entryPath = ENTRY_PATTERN.exec(await fetchText('/'))?.[1];
  if (!entryPath) throw new Error(`${origin} names no entry bundle`);
  const workerPaths = new Set((await fetchText(entryPath)).match(WORKER_PATTERN));
  for (const path of workerPaths) await fetchText(path);
}
