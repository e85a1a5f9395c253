import { createElement, useEffect, type ReactElement } from 'react';
import type { SandboxViewProps } from '../../src/native';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** An iframe with the web view's bridge. It lacks the phone's native network block. */
export function FakeSandboxView({
  html,
  frameScript,
  onMessage,
  onCrash,
}: SandboxViewProps): ReactElement {
  useEffect(() => {
    // A browser test calls onSandboxCrash, since an iframe cannot be made to crash.
    Object.assign(globalThis, { onSandboxMessage: onMessage, onSandboxCrash: onCrash });
  }, [onMessage, onCrash]);
  const bridge = `<script>${frameScript}; window.ReactNativeWebView = { postMessage: data => parent.onSandboxMessage(data) };</script>`;
  return createElement('iframe', {
    title: 'Preview',
    srcDoc: html.replace('<iframe', () => `${bridge}<iframe`),
    style: FRAME_STYLE,
  });
}
