import axios, { type AxiosInstance } from 'axios';

/** Publishers send no CORS headers, so the preview reaches them through the stand-in's proxy. */
export function createProxyHttpClient(standInUrl: string): AxiosInstance {
  const client = axios.create();
  client.interceptors.request.use((request) => ({
    ...request,
    baseURL: standInUrl,
    url: '/proxy',
    params: { url: client.getUri(request) },
  }));
  return client;
}
