import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { paths } from '../../src/paths';

/** Runs a `vpr` command of the built server to its end. */
export function runVpr(args, env = {}) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const options = { env: { ...process.env, ...env } };
    execFile(process.execPath, [paths.vpr, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });
}

/** Starts `vpr local` or `vpr serve` as its own process, and waits until it names its address. */
export async function startVpr(args, env = {}) {
  const child = spawn(process.execPath, [paths.vpr, ...args], { env: { ...process.env, ...env } });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /(?:Ready at|Listening on) (http:\/\/[\w.]+:\d+)/.exec(chunk);
      if (address) resolve(address[1]);
    });
    void exited.then(() => reject(new Error(`vpr ${args[0]} ended early:\n${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      return code;
    },
  };
}
