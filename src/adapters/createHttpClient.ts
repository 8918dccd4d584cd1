import axios, { type AxiosInstance } from 'axios';
import { version } from '../../package.json';

export function createHttpClient(): AxiosInstance {
  return axios.create({ headers: { 'User-Agent': `Earshot/${version} (feed reader)` } });
}
