import { syncAccounts } from '../database/schema';
import type { SyncAccount } from '../types';

export type ServiceType = SyncAccount['type'];

interface ServiceDescription {
  name: string;
  /** Null for a self-hosted service, whose address the user enters. */
  hostedUrl: string | null;
  usernameLabel: string;
  passwordLabel: string;
  hint: string;
  canEditSubscriptions: boolean;
}

const DEFAULTS = {
  hostedUrl: null,
  usernameLabel: 'User name',
  passwordLabel: 'Password',
  canEditSubscriptions: true,
};

const SOCIAL_LOGIN_HINT =
  'If you sign in with Google or Facebook, first set a password in your account’s settings.';

export const SERVICES: Record<ServiceType, ServiceDescription> = {
  feedbin: {
    ...DEFAULTS,
    name: 'Feedbin',
    hostedUrl: 'https://api.feedbin.com',
    usernameLabel: 'Email',
    hint: 'Use the email and password that you use on feedbin.com.',
  },
  newsBlur: {
    ...DEFAULTS,
    name: 'NewsBlur',
    hostedUrl: 'https://newsblur.com',
    hint: 'Use your newsblur.com login. If it has no password yet, set one there first.',
  },
  theOldReader: {
    ...DEFAULTS,
    name: 'The Old Reader',
    hostedUrl: 'https://theoldreader.com',
    usernameLabel: 'Email or user name',
    hint: SOCIAL_LOGIN_HINT,
  },
  bazQux: {
    ...DEFAULTS,
    name: 'BazQux',
    hostedUrl: 'https://bazqux.com',
    usernameLabel: 'Email or user name',
    hint: SOCIAL_LOGIN_HINT,
  },
  freshRss: {
    ...DEFAULTS,
    name: 'FreshRSS',
    passwordLabel: 'API password',
    hint: 'Allow API access under Authentication, then set an API password in your profile.',
  },
  miniflux: {
    ...DEFAULTS,
    name: 'Miniflux',
    hint: 'Turn on Google Reader under Settings, Integrations, and use the login that you set there.',
  },
  nextcloudNews: {
    ...DEFAULTS,
    name: 'Nextcloud News',
    hint: 'With two-factor sign-in, create an app password under Settings, Security.',
  },
  tinyTinyRss: {
    ...DEFAULTS,
    name: 'Tiny Tiny RSS',
    hint: 'Turn on “Enable API” in Preferences first.',
  },
  fever: {
    ...DEFAULTS,
    name: 'Fever',
    passwordLabel: 'API password',
    hint: 'For any server with the Fever API. It syncs stories; add and remove sources on the server.',
    canEditSubscriptions: false,
  },
  googleReader: {
    ...DEFAULTS,
    name: 'Google Reader API',
    passwordLabel: 'API password',
    hint: 'For any other server with the Google Reader API.',
  },
};

export const SERVICE_TYPES = syncAccounts.type.enumValues;
