import { z } from 'zod/v3';
import type { SecretStore } from '../core/createCoreServices';
import type { SyncAccount } from '../types';
import { computeMd5 } from '../utils/computeMd5';
import { parseTypedUrl } from '../utils/urls';
import { SERVICES, type ServiceType } from './serviceTypes';
import { SyncError } from './syncError';

type AccountIdentity = Pick<SyncAccount, 'type' | 'serverUrl' | 'username'>;

export type Credentials = AccountIdentity & { password: string };

/** The account form's fields, as typed. */
export type CredentialFields = Record<'serverUrl' | 'username' | 'password', string>;

/** Drops the query, the fragment, trailing slashes and any login that the address contains. */
function normalizeServerUrl(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname.replace(/\/+$/, '');
}

const serverUrlSchema = z
  .string()
  .trim()
  .min(1, 'Enter your server’s address.')
  .transform(parseTypedUrl)
  .pipe(z.string({ message: 'Enter a web address, such as https://reader.example.com.' }))
  .transform(normalizeServerUrl);

export function parseCredentials(
  type: ServiceType,
  fields: CredentialFields,
): z.SafeParseReturnType<CredentialFields, Credentials> {
  const { hostedUrl, usernameLabel } = SERVICES[type];
  return z
    .object({
      serverUrl: hostedUrl ? z.string().transform(() => null) : serverUrlSchema,
      username: z.string().trim().min(1, `Enter your ${usernameLabel.toLowerCase()}.`),
      password: z.string().min(1, 'Enter your password.'),
    })
    .transform((parsedFields) => ({ type, ...parsedFields }))
    .safeParse(fields);
}

export function buildSecretRef({ type, serverUrl, username }: AccountIdentity): string {
  return `sync.${computeMd5(JSON.stringify([type, serverUrl, username]))}`;
}

export async function loadCredentials(
  secretStore: SecretStore,
  account: SyncAccount,
): Promise<Credentials> {
  const password = await secretStore.getSecret(account.secretRef);
  if (password === null) {
    throw new SyncError('authentication', `The keystore has no password for account ${account.id}`);
  }
  return { ...account, password };
}
