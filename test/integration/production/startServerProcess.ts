import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `server.js` in `serverDirectory` until the current test ends. Resolves once it listens. */
export async function startServerProcess(serverDirectory: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['server.js'], { cwd: serverDirectory, env: environment });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';

  /** Resolves to the exit code. */
  function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', chunk => (output += chunk));
    child.stdout.on('data', chunk => {
      output += chunk;
      const match = /Server listening at (http:[^"]+)"/.exec(output);
      if (match) resolve(match[1]);
    });
    exitCode.then(code => reject(new Error(`server.js exited with code ${code}:\n${output}`)));
  });

  /** Like a test backend's `sendRequest`, but over HTTP. A string `body` is sent as it is. */
  async function sendRequest(requestLine: string, { token, body, headers } = {}) {
    const [method, path] = requestLine.split(' ');
    const response = await fetch(url + path, {
      method,
      body: typeof body === 'object' ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  return { url, sendRequest, sendSignal, getOutput: () => output };
}
