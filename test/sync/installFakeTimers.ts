/** Gives each test in the file its own clock, so that no push or retry outlives it. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'], advanceTimers: true }));
  afterEach(() => jest.useRealTimers());
}
