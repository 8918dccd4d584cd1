const WHEN_UNLOCKED = 'whenUnlocked';
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

/** The iOS keychain of a locked phone. An item keeps the accessibility of its first write. */
const items = new Map<string, { value: string; accessibility: string }>();

export async function setItemAsync(key: string, value: string, options?) {
  const accessibility = items.get(key)?.accessibility ?? options?.keychainAccessible;
  items.set(key, { value, accessibility: accessibility ?? WHEN_UNLOCKED });
}

export async function getItemAsync(key: string) {
  const item = items.get(key);
  if (item?.accessibility === WHEN_UNLOCKED) throw new Error('User interaction is not allowed');
  return item?.value ?? null;
}

export const deleteItemAsync = async (key: string) => void items.delete(key);

afterEach(() => items.clear());
