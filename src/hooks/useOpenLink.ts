import { openBrowserAsync } from 'expo-web-browser';
import { resolveHttpUrl } from '../utils/urls';
import { useServices } from './useServices';

/** Returns a function that opens an http(s) URL in the in-app browser and ignores any other. */
export function useOpenLink(): (url: string) => void {
  const { notices } = useServices();
  return (url) => {
    const httpUrl = resolveHttpUrl(url);
    if (httpUrl) openBrowserAsync(httpUrl).catch(notices.showError);
  };
}
