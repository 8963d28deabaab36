import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

export const MAX_ENTRY_SCRIPT_KB = 900;

/** The gzipped size of the scripts that index.html loads, which are all that a first screen needs. */
export function measureEntryScriptKb(webDirectory: string): number {
  const html = readFileSync(path.join(webDirectory, 'index.html'), 'utf8');
  const scriptPaths = html.match(/_expo\/[^"]+\.js/g);
  if (!scriptPaths) throw new Error(`index.html in ${webDirectory} loads no script`);
  return scriptPaths
    .map((scriptPath) => gzipSync(readFileSync(path.join(webDirectory, scriptPath))))
    .reduce((totalKb, { length }) => totalKb + length / 1000, 0);
}
