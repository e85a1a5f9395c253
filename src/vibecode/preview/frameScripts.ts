// These scripts run in the web view. They are strings because Hermes keeps no function source.

export const MAX_STORAGE_LENGTH = 1_000_000;
export const HEARTBEAT_INTERVAL_MS = 1000;

/** A content security policy does not cover WebRTC, so the web view runs this in every frame. */
export const REMOVE_WEBRTC_SCRIPT = `
for (const name of ['RTCPeerConnection', 'webkitRTCPeerConnection']) delete window[name];`;

/**
 * For an Android web view too old to run a script in every frame. Chromium allows 500 peer
 * connections in a process, so holding them all leaves none for a nested frame.
 */
export const EXHAUST_WEBRTC_SCRIPT = `
if (window.RTCPeerConnection && navigator.userAgent.includes('Chrome')) {
  const connections = [];
  try {
    while (connections.length < 1000) connections.push(new RTCPeerConnection());
  } catch {}
  addEventListener('pagehide', () => connections.length);
}`;

/** A sandboxed frame has no storage of its own. Expects `storedItems` and `postToApp`. */
export const STORAGE_SCRIPT = `
function createStorage(initialItems, onChange) {
  let items = new Map(Object.entries(initialItems));
  function commitItems(newItems) {
    const serialized = Object.fromEntries(newItems);
    if (JSON.stringify(serialized).length > ${MAX_STORAGE_LENGTH}) throw new DOMException('Storage is full', 'QuotaExceededError');
    items = newItems;
    onChange(serialized);
  }
  const methods = {
    getItem: key => items.get(String(key)) ?? null,
    setItem: (key, value) => commitItems(new Map(items).set(String(key), String(value))),
    removeItem: key => commitItems(new Map([...items].filter(([name]) => name !== String(key)))),
    clear: () => commitItems(new Map()),
    key: index => [...items.keys()][index] ?? null,
  };
  return new Proxy({}, {
    get: (_, key) => (key === 'length' ? items.size : methods[key] ?? items.get(key)),
    set: (_, key, value) => (methods.setItem(key, value), true),
    deleteProperty: (_, key) => (methods.removeItem(key), true),
    has: (_, key) => items.has(key),
    ownKeys: () => [...items.keys()],
    getOwnPropertyDescriptor: (_, key) => (items.has(key) ? { value: items.get(key), enumerable: true, configurable: true } : undefined),
  });
}
Object.defineProperty(window, 'localStorage', { value: createStorage(storedItems, items => postToApp({ type: 'storage', items })) });
Object.defineProperty(window, 'sessionStorage', { value: createStorage({}, () => {}) });`;

/** Reports console output, errors and liveness. Expects `postToApp`. */
export const CONSOLE_SCRIPT = `
const MAX_ENTRY_COUNT = 200;
let entryCount = 0;
function describeValue(value) {
  try {
    return typeof value === 'object' && !(value instanceof Error) ? JSON.stringify(value) : String(value);
  } catch {
    return String(value);
  }
}
function reportEntry(level, text) {
  // Logging in a loop must not flood the app, nor hide a later error.
  if (++entryCount <= MAX_ENTRY_COUNT * (level === 'error' ? 2 : 1)) postToApp({ type: 'console', level, text: text.slice(0, 500) });
  else if (level !== 'error') entryCount--;
}
function reportError(error, fallback) {
  const position = /([\\w/-]+\\.m?js):(\\d+)/.exec(error?.stack ?? '');
  reportEntry('error', String(error ?? fallback) + (position ? ' (' + position[1] + ', line ' + position[2] + ')' : ''));
}
for (const method of ['log', 'info', 'warn', 'error']) {
  console[method] = (...values) => reportEntry(method === 'error' ? 'error' : 'log', values.map(describeValue).join(' '));
}
addEventListener('error', event => reportError(event.error, event.message));
addEventListener('unhandledrejection', event => reportError(event.reason, 'A promise was rejected'));
addEventListener('securitypolicyviolation', event => reportEntry('error', 'The preview has no network: ' + event.blockedURI));
setInterval(() => postToApp({ type: 'heartbeat' }), ${HEARTBEAT_INTERVAL_MS});`;

/** The policy blocks these navigations anyway, but would replace the app with an error page. */
export const KEEP_PAGE_SCRIPT = `
addEventListener('submit', event => event.target.method === 'dialog' || event.preventDefault());
addEventListener('click', event => {
  const href = event.target.closest?.('a[href]')?.getAttribute('href');
  if (href !== undefined && !href.startsWith('#')) event.preventDefault();
});`;
