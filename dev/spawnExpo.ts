import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('preview', import.meta.url));

/** Runs the Expo CLI in offline mode, without telemetry. */
export function spawnExpo(projectDirectory: string, cliArguments: string[]): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
