import type { SecretStore } from '../../src/core/createCoreServices';

/** Unencrypted: the preview is for the test logins. */
export const browserSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(`secret.${key}`),
  setSecret: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  deleteSecret: async (key) => localStorage.removeItem(`secret.${key}`),
};
