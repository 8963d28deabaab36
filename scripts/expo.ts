import { spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

// Without these, Expo contacts its own servers, downloads DevTools and advertises on the network.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI in a way that needs neither the internet nor a terminal. */
export function spawnExpo(
  args: string[],
  environment: Record<string, string>,
  stdio: StdioOptions = ['ignore', 'inherit', 'inherit'],
) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio,
  });
}

export function runExpo(args: string[], environment: Record<string, string>): Promise<void> {
  return new Promise((resolve, reject) => {
    spawnExpo(args, environment).on('exit', (code) => {
      if (code === 0) resolve();
      else reject(new Error(`expo ${args.join(' ')} exited with code ${code}`));
    });
  });
}
