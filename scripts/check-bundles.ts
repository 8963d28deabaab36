// Builds every production bundle, and fails if its source map lists a file from dev/ or test/.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { bundleServer, bundleWebApp } from './bundles';
import { ROOT_DIRECTORY, runExpo } from './expo';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.expo/bundle-check');
const FORBIDDEN_SOURCE = /^(dev|test|bench)\//;
const ENTRY_POINTS = {
  server: 'server/src/main.ts',
  web: 'index.ts',
  android: 'index.ts',
  ios: 'index.ts',
};

/** The project-relative paths of the modules in every bundle under `directory`. */
function listBundledSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.js.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^(\.\.\/|\/)+/, ''));
}

async function checkBundles(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await bundleServer(path.join(OUTPUT_DIRECTORY, 'server'));
  await bundleWebApp(OUTPUT_DIRECTORY, ['--source-maps']);
  for (const platform of ['android', 'ios']) {
    const outputArgs = ['--output-dir', path.join(OUTPUT_DIRECTORY, platform)];
    await runExpo(['export', '-p', platform, '--source-maps', '--no-bytecode', ...outputArgs], {});
  }

  for (const [target, entryPoint] of Object.entries(ENTRY_POINTS)) {
    const sources = listBundledSources(path.join(OUTPUT_DIRECTORY, target));
    // This guards the check itself: an unexpected path format would otherwise match nothing.
    if (!sources.includes(entryPoint)) throw new Error(`${target} bundle lacks ${entryPoint}`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`${target} bundle contains ${forbiddenSources.join(', ')}`);
    }
    console.log(`${target}: ${sources.length} modules, none from dev/, test/ or bench/`);
  }
}

void checkBundles();
