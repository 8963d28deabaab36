import { build } from 'esbuild';
import path from 'node:path';

import serverPackage from '../server/package.json';
import { ROOT_DIRECTORY, runExpo } from './expo';

/** Bundles the server with `@loupe/domain`. Its other dependencies stay in node_modules. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: { server: path.join(ROOT_DIRECTORY, 'server/src/main.ts') },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(serverPackage.dependencies).filter((name) => name !== '@loupe/domain'),
  });
}

export function bundleWebApp(outputDirectory: string, extraArgs: string[] = []): Promise<void> {
  const webDirectory = path.join(outputDirectory, 'web');
  return runExpo(['export', '--platform', 'web', '--output-dir', webDirectory, ...extraArgs], {
    WEB_BASE_URL: '/app',
  });
}
