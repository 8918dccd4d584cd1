/** PRO is unlocked until a test locks it. */
export function createFakeEntitlements() {
  let isUnlocked = true;
  return {
    isProUnlocked: () => isUnlocked,
    lockPro() {
      isUnlocked = false;
    },
    unlockPro() {
      isUnlocked = true;
    },
  };
}
