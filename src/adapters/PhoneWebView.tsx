import Constants from 'expo-constants';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../components/WebView';
import { useOpenLink } from '../hooks/useOpenLink';
import { useColors } from '../theme';

/** YouTube identifies an app by a referrer of this form. */
const APP_ORIGIN = `https://${Constants.expoConfig?.android?.package}`;
/** Any other scheme would let an embedded page launch another app. */
const LOADABLE_URL_PATTERN = /^(?:https?|about|blob|data):/;

export function PhoneWebView({
  label,
  html,
  message,
  onMessage,
  hasOrigin,
}: WebViewProps): ReactNode {
  const colors = useColors();
  const openLink = useOpenLink();
  const webViewRef = useRef<WebView>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [terminationCount, setTerminationCount] = useState(0);

  useEffect(() => {
    if (message === undefined || loadCount === 0) return;
    webViewRef.current?.injectJavaScript(
      `window.postMessage(${JSON.stringify(message)}, '*'); true;`,
    );
  }, [message, loadCount]);

  return (
    <WebView
      // The system can end the page's process in the background, which leaves the view blank.
      key={terminationCount}
      onContentProcessDidTerminate={() => setTerminationCount((count) => count + 1)}
      onRenderProcessGone={() => setTerminationCount((count) => count + 1)}
      ref={webViewRef}
      accessibilityLabel={label}
      source={{ html, baseUrl: hasOrigin ? APP_ORIGIN : undefined }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => LOADABLE_URL_PATTERN.test(url)}
      onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
      // On Android any handler opens a bridge to every embedded origin, so there is none by default.
      onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
      onLoadEnd={() => setLoadCount((count) => count + 1)}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      nestedScrollEnabled
      textZoom={100}
      style={{ backgroundColor: colors.background }}
    />
  );
}
