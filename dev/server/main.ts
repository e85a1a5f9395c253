// Starts the preview. With --build it serves a bundle and starts empty, as the browser tests need.

import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { createPreviewConfig } from './viteConfig';

async function startPreview(isBuild: boolean): Promise<void> {
  const dataDirectory = resolve('.preview', isBuild ? 'test' : 'dev');
  rmSync(isBuild ? dataDirectory : resolve(dataDirectory, 'uploads'), {
    recursive: true,
    force: true,
  });
  const config = createPreviewConfig(dataDirectory, isBuild);

  // A static import would make tsx recompile Vite, and break the helpers that Vite injects.
  const { build, createServer, preview } = await import('vite');
  if (isBuild) await build(config);
  const server = isBuild ? await preview(config) : await (await createServer(config)).listen();
  server.printUrls();
}

startPreview(process.argv.includes('--build'));
