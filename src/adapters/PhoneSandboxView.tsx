import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SandboxViewProps } from '../native';

/** A URL outside this list opens the system browser, so all pass and the handler denies them. */
const ALL_ORIGINS = ['*'];
const OWN_DOCUMENT_PATTERN = /^about:(blank|srcdoc)(#|$)/;

/** The patch to react-native-webview adds the network block for `html` sources on both platforms. */
export function PhoneSandboxView({
  html,
  frameScript,
  onMessage,
  onCrash,
}: SandboxViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => OWN_DOCUMENT_PATTERN.test(url)}
      onOpenWindow={() => undefined}
      injectedJavaScriptBeforeContentLoaded={frameScript}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      // On Android `incognito` would reset the cache mode that blocks network loads.
      incognito={Platform.OS === 'ios'}
      cacheMode="LOAD_CACHE_ONLY"
      // A page that hangs must not take the process of its replacement with it.
      useSharedProcessPool={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      domStorageEnabled={false}
      mediaCapturePermissionGrantType="deny"
    />
  );
}
