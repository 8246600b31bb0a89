import { spawn } from 'node:child_process';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

export type Environment = Record<string, string>;

export interface Command {
  pid: number;
  /** All that it has printed so far, to either stream. */
  output(): string;
  /** Resolves with the first match, and rejects if the command ends without printing one. */
  printed(pattern: RegExp): Promise<string>;
  /** The exit status, or null if a signal ended it. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a TypeScript file of the project as one process, so that a signal reaches the program. */
export function startCommand(script: string, args: string[], environment: Environment): Command {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...environment },
  });
  const streams = [child.stdout, child.stderr];
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve));
  let output = '';
  streams.forEach((stream) => stream.setEncoding('utf8').on('data', (text) => (output += text)));

  return {
    pid: child.pid!,
    output: () => output,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(output);
          if (match) resolve(match[0]);
        };
        look();
        streams.forEach((stream) => stream.on('data', look));
        void exited.then(() => reject(new Error(`${script} ended early:\n${output}`)));
      }),
    exited,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export const PRINTED_URL = /http:[^\s"]+(?=["\n])/;

export type ServerCommand = Command & { url: string };

/** The `server` command on a free loopback port, unless the environment names one. */
export async function startServerCommand(environment: Environment): Promise<ServerCommand> {
  const defaults = {
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMIT: '',
    STREAM_LIMIT: '',
    TRUST_PROXY: '',
  };
  const command = startCommand('server/serve.ts', [], { ...defaults, ...environment });
  return { ...command, url: await command.printed(PRINTED_URL) };
}
