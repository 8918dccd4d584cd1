// The services have no shutdown, so a delayed push or a retry would keep Jest's worker from exiting.
const timers: NodeJS.Timeout[] = [];

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimer, thisValue, timerArguments) {
    const timer = Reflect.apply(startTimer, thisValue, timerArguments);
    timers.push(timer);
    return timer;
  },
});

afterAll(() => timers.forEach((timer) => timer.close()));
