import { type ComponentType, createContext, createElement, type ReactNode, use } from 'react';

export interface WebViewProps {
  /** Announced by screen readers. */
  label: string;
  /** A page that the app generated. Its links with `target="_blank"` open in the browser. */
  html: string;
  /** Dispatched to the page's window as a `message` event, after it loads and on each change. */
  message?: string;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. Not for a page with embeds. */
  onMessage?: (message: string) => void;
  /** Gives the page an origin, which YouTube requires as the referrer of its player. */
  hasOrigin?: boolean;
}

/** Each entry point provides its platform's implementation. */
export const WebViewContext = createContext<ComponentType<WebViewProps> | null>(null);

/** Fills its parent. */
export function WebView(props: WebViewProps): ReactNode {
  const implementation = use(WebViewContext);
  if (!implementation) throw new Error('WebView was rendered outside WebViewContext');
  return createElement(implementation, props);
}
