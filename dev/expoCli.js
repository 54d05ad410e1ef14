import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const requireFromMobile = createRequire(new URL('../mobile/package.json', import.meta.url));
const EXPO_CLI = requireFromMobile.resolve('expo/bin/cli');

/**
 * Runs the Expo CLI without network or terminal input. `exited` rejects with its output if it
 * fails, and `onOutput` receives that output as it is written.
 */
export function runExpo(cliArguments, { projectDirectory, env, onOutput }) {
  const child = spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', EXPO_CLI, ...cliArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      onOutput?.(text);
    });
  }
  const exited = once(child, 'exit').then(([exitCode]) => {
    if (exitCode && !child.killed) {
      throw new Error(`expo ${cliArguments[0]} exited with code ${exitCode}:\n${output}`);
    }
  });
  process.on('exit', () => child.kill());

  return {
    exited,
    close() {
      child.kill();
      return exited;
    },
  };
}

/** Starts Metro, and resolves once it listens. Its later output goes to this terminal. */
export function startMetro({ flags, port, ...options }) {
  return new Promise((resolve, reject) => {
    let isListening = false;
    const metro = runExpo(['start', '--port', String(port), ...flags], {
      ...options,
      onOutput(text) {
        if (isListening) process.stdout.write(text);
        isListening ||= text.includes('Waiting on');
        if (isListening) resolve(metro);
      },
    });
    metro.exited.catch(reject);
  });
}
