import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import rootPackage from '../package.json';
import serverPackage from '../server/package.json';
import { ROOT_DIRECTORY, runExpo } from './expo';

// Everything else is bundled, so the build runs the versions that were tested wherever it is put.
const nativeDependencies = {
  'better-sqlite3': serverPackage.dependencies['better-sqlite3'],
  sharp: serverPackage.dependencies.sharp,
};

/** Writes the server and its command lines as a directory that installs and runs by itself. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: {
      server: 'server/src/main.ts',
      office: 'server/src/cli/office/main.ts',
      backup: 'server/src/cli/backup.ts',
    },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(nativeDependencies),
  });
  await writePackageManifest(outputDirectory);
}

async function writePackageManifest(outputDirectory: string): Promise<void> {
  const manifest = {
    name: 'loupe-server',
    version: serverPackage.version,
    private: true,
    engines: rootPackage.engines,
    scripts: {
      start: 'node server.js',
      office: 'node office.js',
      backup: 'node backup.js create',
      restore: 'node backup.js restore',
    },
    dependencies: nativeDependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

export function bundleWebApp(outputDirectory: string, extraArgs: string[] = []): Promise<void> {
  const webDirectory = path.join(outputDirectory, 'web');
  return runExpo(['export', '--platform', 'web', '--output-dir', webDirectory, ...extraArgs], {
    WEB_BASE_URL: '/app',
  });
}
