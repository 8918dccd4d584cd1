import { openBrowserAsync } from 'expo-web-browser';
import { createContext, use } from 'react';
import { resolveHttpUrl } from '../utils/urls';
import { useServices } from './useServices';

/** Replaces what the links inside it do. */
export const LinkHandlerContext = createContext<((url: string) => void) | null>(null);

/** Returns a function that opens an http(s) URL in the in-app browser and ignores any other. */
export function useOpenLink(): (url: string) => void {
  const { notices } = useServices();
  const linkHandler = use(LinkHandlerContext);
  if (linkHandler) return linkHandler;
  return (url) => {
    const httpUrl = resolveHttpUrl(url);
    if (httpUrl) openBrowserAsync(httpUrl).catch(notices.showError);
  };
}
