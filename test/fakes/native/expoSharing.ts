/** The payloads stay until the app clears them. */
export const sharedPayloads: { shareType: string; value: string }[] = [];

export const getSharedPayloads = () => [...sharedPayloads];
export const clearSharedPayloads = () => void sharedPayloads.splice(0);
export const shareAsync = jest.fn(async () => {});

afterEach(clearSharedPayloads);
