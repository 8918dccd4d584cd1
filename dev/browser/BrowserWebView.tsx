import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { WebViewProps } from '../../src/components/WebView';

export function BrowserWebView({ label, html, message, onMessage }: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    if (message !== undefined) frameRef.current?.contentWindow?.postMessage(message);
  }, [message, loadCount]);

  useEffect(() => {
    const bridge = { ReactNativeWebView: onMessage && { postMessage: onMessage } };
    Object.assign(frameRef.current?.contentWindow ?? {}, bridge);
  }, [onMessage, loadCount]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={html}
      allow="autoplay *; encrypted-media *; fullscreen *"
      onLoad={() => setLoadCount((count) => count + 1)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
