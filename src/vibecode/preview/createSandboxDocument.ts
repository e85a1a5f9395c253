import { encode } from 'html-entities';
import { z } from 'zod';
import { parseJson } from '../../common';
import type { ProjectFiles } from '../projectFiles';
import { bundleProject, serializeForScript } from './bundleProject';
import {
  CONSOLE_SCRIPT,
  EXHAUST_WEBRTC_SCRIPT,
  KEEP_PAGE_SCRIPT,
  MAX_STORAGE_LENGTH,
  REMOVE_WEBRTC_SCRIPT,
  STORAGE_SCRIPT,
} from './frameScripts';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval' data:",
  "style-src 'unsafe-inline' data:",
  'img-src data: blob:',
  'media-src data: blob:',
  'font-src data:',
  "form-action 'none'",
  'base-uri about:',
].join('; ');

const MAX_MESSAGE_LENGTH = MAX_STORAGE_LENGTH + 100;

const previewMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('console'),
    level: z.enum(['log', 'error']),
    text: z.string().max(500),
  }),
  z.object({ type: z.literal('storage'), items: z.record(z.string(), z.string()) }),
]);

export type PreviewMessage = z.infer<typeof previewMessageSchema>;

/** The project's code can send anything, so every message is validated. */
export function parsePreviewMessage(data: string): PreviewMessage | null {
  return data.length > MAX_MESSAGE_LENGTH ? null : parseJson(data, previewMessageSchema);
}

/** A trusted page that sets the policy, holds the project in a sandboxed frame, and relays its messages. */
export function createSandboxDocument(
  files: ProjectFiles,
  storedItems: Record<string, string>
): string {
  const prelude = `<base href="about:srcdoc"><script>(() => {
const storedItems = ${serializeForScript(storedItems)};
const postToApp = message => parent.postMessage(JSON.stringify(message), '*');
${[EXHAUST_WEBRTC_SCRIPT, REMOVE_WEBRTC_SCRIPT, STORAGE_SCRIPT, CONSOLE_SCRIPT, KEEP_PAGE_SCRIPT].join('\n')}
})()</script>`;

  return `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: white; }</style>
<script>addEventListener('message', event => window.ReactNativeWebView?.postMessage(String(event.data)));</script>
<iframe title="App" sandbox="allow-scripts allow-forms allow-modals" srcdoc="${encode(bundleProject(files, prelude))}"></iframe>`;
}
