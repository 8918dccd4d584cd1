import type { AxiosInstance } from 'axios';
import { hasLogin } from '../utils/urlLogins';
import { probeAudio } from './probeAudio';

/** Short, because the signed URL at the end of a redirect expires. */
const MAX_AGE_MS = 2 * 60_000;

/**
 * Returns a function that resolves the redirects of an `audioUrl` with a login. Each seek calls it,
 * and a changed URL makes the player discard its buffer, so the last result is cached.
 */
export function createStreamUrlResolver(
  httpClient: AxiosInstance,
): (episode: { audioUrl: string }) => Promise<string> {
  let cached: { audioUrl: string; streamUrl: string; expiryTime: number } | null = null;
  return async ({ audioUrl }) => {
    if (!hasLogin(audioUrl)) return audioUrl;
    if (cached?.audioUrl === audioUrl && Date.now() < cached.expiryTime) return cached.streamUrl;
    const { url } = await probeAudio(httpClient, audioUrl);
    cached = { audioUrl, streamUrl: url, expiryTime: Date.now() + MAX_AGE_MS };
    return url;
  };
}
