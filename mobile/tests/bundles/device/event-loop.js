/** Timers, and the line to the test. Hermes alone has no I/O, so the test feeds it one turn at a time. */
const microtasks = [];
const timers = new Map();
const awaitedReplies = new Map();
let lastId = 0;
let outbox = { calls: [], errors: [] };

export function queueMicrotask(task) {
  microtasks.push(task);
}

export function reportError(error) {
  outbox.errors.push(String(error?.stack ?? error));
}

/** Has the test do what needs the outside world. */
export function callHost(name, argument) {
  return new Promise((resolve, reject) => {
    awaitedReplies.set(++lastId, { resolve, reject });
    outbox.calls.push({ id: lastId, name, argument });
  });
}

function addTimer(task, delay, args, repeats) {
  timers.set(++lastId, { task: () => task(...args), due: Date.now() + delay, delay, repeats });
  return lastId;
}

const removeTimer = (id) => void timers.delete(id);

Object.assign(globalThis, {
  setTimeout: (task, delay = 0, ...args) => addTimer(task, delay, args, false),
  setInterval: (task, delay = 0, ...args) => addTimer(task, delay, args, true),
  requestAnimationFrame: (task) => addTimer(() => task(Date.now()), 16, [], false),
  clearTimeout: removeTimer,
  clearInterval: removeTimer,
  cancelAnimationFrame: removeTimer,
  setImmediate: queueMicrotask,
});

function run(task) {
  microtasks.unshift(task);
  while (microtasks.length > 0) {
    try {
      microtasks.shift()();
    } catch (error) {
      reportError(error);
    }
  }
}

/** Runs `task`, delivers the test's replies and fires the timers that are due. Answers what came of it all. */
export function takeTurn(task, replies) {
  let result;
  run(() => (result = task()));
  for (const { id, value, error } of replies) {
    const { resolve, reject } = awaitedReplies.get(id);
    run(() => (error ? reject(new Error(error)) : resolve(value)));
  }
  for (const [id, timer] of [...timers]) {
    if (timer.due > Date.now() || !timers.has(id)) continue;
    if (timer.repeats) timer.due = Date.now() + timer.delay;
    else timers.delete(id);
    run(timer.task);
  }
  const sent = { ...outbox, result };
  outbox = { calls: [], errors: [] };
  return sent;
}
