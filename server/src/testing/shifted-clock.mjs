// Preloaded into a server process, it moves that process's clock by CLOCK_SHIFT_MS.
const shifted = (
  (now) => () =>
    now() + Number(process.env.CLOCK_SHIFT_MS)
)(Date.now);

globalThis.Date = new Proxy(Date, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [shifted()], newTarget),
  get: (target, name) => (name === 'now' ? shifted : target[name]),
});
