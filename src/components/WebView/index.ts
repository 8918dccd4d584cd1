export { WebView, WebViewContext, type WebViewProps } from './WebView';
