import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export interface McpServers {
  /** Append `/<everything|paged|private|redirect>/<http|sse>`. */
  url: string;
  close(): void;
}

/** Starts serveMcp.mjs in a process of its own, so that a test can let a server die. */
export async function startMcpServers(): Promise<McpServers> {
  const child = spawn(process.execPath, [join(__dirname, 'serveMcp.mjs')], {
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const [port] = await once(child.stdout, 'data');
  return { url: `http://127.0.0.1:${Number(port)}`, close: () => child.kill() };
}
