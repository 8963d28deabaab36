import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleServer } from '../../scripts/bundles';
import { ROOT_DIRECTORY } from '../../scripts/expo';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'loupe-test-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

/** It is deleted when the test process exits. */
export function createTemporaryDirectory() {
  return mkdtempSync(rootDirectory + path.sep);
}

async function buildRelease() {
  const directory = createTemporaryDirectory();
  await bundleServer(directory);
  const { dependencies } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  mkdirSync(path.join(directory, 'node_modules'));
  for (const name of Object.keys(dependencies)) {
    const packagePath = path.join('node_modules', name);
    symlinkSync(path.join(ROOT_DIRECTORY, packagePath), path.join(directory, packagePath));
  }
  return directory;
}

let releaseDirectory: Promise<string> | undefined;

/** The production build, outside the repository, where only its declared dependencies resolve. */
export function getReleaseDirectory() {
  return (releaseDirectory ??= buildRelease());
}

/** Runs a built program to its end. `output` is its stdout and then its stderr. */
export async function runBuiltProgram(fileName: string, args: string[], environment: object) {
  const options = {
    cwd: await getReleaseDirectory(),
    env: { TMPDIR: rootDirectory, ...environment },
  };
  return new Promise<{ exitCode: number; output: string }>((resolve) => {
    const child = execFile(process.execPath, [fileName, ...args], options, (_, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
  });
}
