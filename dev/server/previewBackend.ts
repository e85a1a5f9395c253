import { createWriteStream, mkdirSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import sirv from 'sirv';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';
import { createId } from '../../src/common';
import { connectPeer } from '../rpc/connectPeer';
import {
  FILES_PATH,
  RPC_PATH,
  UPLOAD_PATH,
  type Session,
  type SessionRequest,
} from '../rpc/protocol';
import { openSession } from './openSession';

/** The backend reads and writes files, so no other page in the browser may reach it. */
function isOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some(
    host => headers.origin === `http://${host}:${socket.localPort}`
  );
}

function serveConnection(socket: WebSocket, dataDirectory: string): void {
  async function startSession(request: SessionRequest): Promise<Session> {
    const { killProcess, ...session } = await openSession(dataDirectory, request);
    // Closing or reloading the page is the preview's equivalent of killing the app.
    socket.on('close', killProcess);
    return session;
  }
  connectPeer(
    {
      post: data => socket.send(data),
      on: listener => socket.on('message', data => listener(String(data))),
    },
    startSession
  );
}

/** Serves the Node adapters over a WebSocket, and receives the files that the user picks. */
export function createBackendPlugin(dataDirectory: string): Plugin {
  const uploadDirectory = join(dataDirectory, 'uploads');
  mkdirSync(uploadDirectory, { recursive: true });
  const serveFiles = sirv(join(dataDirectory, 'profiles'), { dev: true, dotfiles: true });

  function attachBackend({ httpServer, middlewares }: ViteDevServer | PreviewServer): void {
    const socketServer = new WebSocketServer({ noServer: true, maxPayload: 0 });
    httpServer?.on('upgrade', (request: IncomingMessage, socket, head) => {
      if (request.url !== RPC_PATH) return;
      if (isOwnOrigin(request))
        socketServer.handleUpgrade(request, socket, head, client =>
          serveConnection(client, dataDirectory)
        );
      else socket.destroy();
    });

    middlewares.use(FILES_PATH, (request, response, next) => {
      if (request.headers['sec-fetch-site'] !== 'same-origin') return response.writeHead(403).end();
      return serveFiles(request, response, next);
    });

    middlewares.use(UPLOAD_PATH, (request, response, next) => {
      if (!isOwnOrigin(request)) return response.writeHead(403).end();
      const path = join(uploadDirectory, createId());
      return pipeline(request, createWriteStream(path)).then(() => response.end(path), next);
    });
  }

  return {
    name: 'atoll-backend',
    configureServer: attachBackend,
    configurePreviewServer: attachBackend,
  };
}
