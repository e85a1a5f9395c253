// Runs the preview's document under the layers that Android ships: the policy, the sandboxed frame,
// a rejecting proxy and the script for every frame. All targets are this test's loopback listeners.

import { chromium, expect, test, type Page } from '@playwright/test';
import { encode } from 'html-entities';
import { findChromium } from '../dev/server/findChromium';
import { bundleProject, createSandboxDocument, REMOVE_WEBRTC_SCRIPT } from '../src/vibecode';
import { listenOnTcp, listenOnUdp } from './support/loopbackListeners';

const OBSERVATION_MS = 3000;
const CONTROL_TIMEOUT_MS = 20_000;

const ROUTES: Record<string, (address: string) => string> = {
  fetch: address => `<script>fetch('http://${address}')</script>`,
  image: address => `<img src="http://${address}">`,
  script: address => `<script src="http://${address}"></script>`,
  style: address => `<link rel="stylesheet" href="http://${address}">`,
  webSocket: address => `<script>new WebSocket('ws://${address}')</script>`,
  beacon: address => `<script>navigator.sendBeacon('http://${address}')</script>`,
  form: address =>
    `<form action="http://${address}"></form><script>document.forms[0].submit()</script>`,
  link: address => `<a href="http://${address}"></a><script>document.links[0].click()</script>`,
  location: address => `<script>location.href = 'http://${address}'</script>`,
  refresh: address => `<meta http-equiv="refresh" content="0; url=http://${address}">`,
  frame: address => `<iframe src="http://${address}"></iframe>`,
  popup: address => `<script>open('http://${address}')</script>`,
  preconnect: address => `<link rel="preconnect" href="http://${address}">`,
  webRtc: address => `<script>
    const connection = new RTCPeerConnection({ iceServers: [{ urls: 'stun:${address}' }] });
    connection.createDataChannel('data');
    connection.setLocalDescription();
  </script>`,
};

function nestInFrame(html: string): string {
  return `<iframe srcdoc="${encode(html)}"></iframe>`;
}

interface Experiment {
  routeNames?: string[];
  isSandboxed: boolean;
  hasFrameScript?: boolean;
}

/** Tries each route directly and from a nested frame, and returns those that reached a listener. */
async function listReachedRoutes({
  routeNames = Object.keys(ROUTES),
  isSandboxed,
  hasFrameScript,
}: Experiment): Promise<string[]> {
  const attempts = await Promise.all(
    routeNames.flatMap(route =>
      [false, true].map(async isNested => {
        const listener = await (route === 'webRtc' ? listenOnUdp() : listenOnTcp());
        const html = ROUTES[route](`127.0.0.1:${listener.port}`);
        const files = { 'index.html': isNested ? nestInFrame(html) : html };
        const page = isSandboxed ? createSandboxDocument(files, {}) : bundleProject(files);
        return { name: isNested ? `nested ${route}` : route, listener, page };
      })
    )
  );
  function listReached(): string[] {
    return attempts
      .filter(attempt => attempt.listener.getContactCount() > 0)
      .map(attempt => attempt.name);
  }

  const proxy = await listenOnTcp();
  // Chromium does not preconnect in the private contexts that Playwright uses by default.
  const context = await chromium.launchPersistentContext('', {
    executablePath: findChromium(),
    proxy: isSandboxed ? { server: `127.0.0.1:${proxy.port}`, bypass: '<-loopback>' } : undefined,
  });
  if (hasFrameScript) await context.addInitScript(REMOVE_WEBRTC_SCRIPT);
  const page = await context.newPage();
  await page.setContent(attempts.map(attempt => nestInFrame(attempt.page)).join(''));

  const deadline = Date.now() + (isSandboxed ? OBSERVATION_MS : CONTROL_TIMEOUT_MS);
  while (Date.now() < deadline && listReached().length < attempts.length)
    await page.waitForTimeout(100);
  await context.close();
  [proxy, ...attempts.map(attempt => attempt.listener)].forEach(listener => listener.close());
  return listReached();
}

async function openProject(page: Page, files: Record<string, string>, storedItems = {}) {
  await page.addInitScript(REMOVE_WEBRTC_SCRIPT);
  await page.setContent(createSandboxDocument(files, storedItems));
  return page.frameLocator('iframe').locator('output');
}

test('a control page without the sandbox reaches every listener', async () => {
  expect(await listReachedRoutes({ isSandboxed: false })).toEqual(
    Object.keys(ROUTES).flatMap(route => [route, `nested ${route}`])
  );
});

test('a sandboxed page reaches no listener', async () => {
  expect(await listReachedRoutes({ isSandboxed: true, hasFrameScript: true })).toEqual([]);
});

test('WebRTC reaches no listener where the web view cannot script every frame', async () => {
  expect(await listReachedRoutes({ isSandboxed: true, routeNames: ['webRtc'] })).toEqual([]);
});

test('the project cannot read the page around it', async ({ page }) => {
  const output = await openProject(page, {
    'index.html':
      '<output></output><script>try { parent.document } catch (error) { document.querySelector("output").value = error.name }</script>',
  });

  await expect(output).toHaveText('SecurityError');
});

test('a script keeps "</script>" and non-Latin text intact', async ({ page }) => {
  const output = await openProject(
    page,
    {
      'index.html': '<output></output><script src="./app.js"></script>',
      'app.js': 'document.querySelector("output").value = "</script>水" + localStorage.note',
    },
    { note: '</script>' }
  );

  await expect(output).toHaveText('</script>水</script>');
});

test('modules import each other across directories', async ({ page }) => {
  const output = await openProject(page, {
    'index.html': '<script type="module" src="js/main.js"></script><output></output>',
    'js/main.js':
      'import { name } from "../lib/name.js"; document.querySelector("output").value = name;',
    'lib/name.js': 'export const name = "imported";',
  });

  await expect(output).toHaveText('imported');
});

test('a link to a fragment keeps the page', async ({ page }) => {
  const output = await openProject(page, {
    'index.html':
      '<a href="#end">End</a><output></output><script>onhashchange = () => (document.querySelector("output").value = location.hash)</script>',
  });

  await page.frameLocator('iframe').getByText('End').click();

  await expect(output).toHaveText('#end');
});
