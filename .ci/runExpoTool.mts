import { execFileSync } from 'node:child_process';

/** Runs one of Expo's command-line tools with --json and returns its parsed output. */
export function runExpoTool<Output>(commandArguments: string[], projectDirectory = '.'): Output {
  const output = execFileSync('npx', [...commandArguments, '--json'], {
    cwd: projectDirectory,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
  return JSON.parse(output);
}
