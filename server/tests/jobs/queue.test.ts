import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { runDueJobs, startJobs } from '../../src/jobs/queue/run';
import { addJob, pruneJobs } from '../../src/services/job-queue';
import { test as base, secondServer, times } from '../accounts/fixtures';
import { select } from '../support/store';

const eventually = (check) => vi.waitFor(check, 30_000);
const jobOf = (run, others = {}) => ({
  lane: { perProcess: 1 },
  retry: { attempts: 3, longestSeconds: 60 },
  run,
  ...others,
});

function add(backend, kind, payload, options = {}) {
  return backend.database.transaction((transaction) =>
    addJob(backend, transaction, { kind, payload, ...options }),
  );
}

function start(backend, jobs) {
  const started = startJobs(backend, jobs);
  onTestFinished(started.stop);
  return started;
}

/** A job's `run` that goes on until the test opens the gate. */
function gate() {
  let open;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, run: vi.fn(() => opened) };
}

const test = base.extend<{ backend: any }>({
  backend: async ({ server, company }, use) => {
    // An empty store gets no scheduled jobs.
    await company.as('employee');
    await select(server.backend, 'delete from jobs');
    await use({ ...server.backend, log: { info: vi.fn(), warn: vi.fn(), error: vi.fn() } });
  },
});

describe('a job', () => {
  test('exists only if its transaction commits', async ({ backend }) => {
    const woken = vi.fn();
    backend.events.once('jobAdded', woken);
    const failing = backend.database.transaction(async (transaction) => {
      await addJob(backend, transaction, { kind: 'requestMail', payload: { notificationId: 1 } });
      throw new Error('No');
    });
    await expect(failing).rejects.toThrow('No');
    expect(await select(backend, 'select id from jobs')).toEqual([]);
    expect(woken).not.toHaveBeenCalled();
  });

  test('starts when it is added, without waiting for the next look at the queue', async ({ backend }) => {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => timers.mockRestore());
    const run = vi.fn();
    start(backend, { work: jobOf(run) });
    const isPoll = ([, delay]) => delay === 1000;
    // Cancels the worker's timer, so that only being woken can start the job.
    await vi.waitUntil(() => timers.mock.calls.some(isPoll), { timeout: 30_000, interval: 5 });
    clearTimeout(timers.mock.results[timers.mock.calls.findLastIndex(isPoll)].value);
    await add(backend, 'work', { n: 1 });
    await eventually(() => expect(run).toHaveBeenCalledWith(backend, { n: 1 }, expect.anything()));
  });

  test('goes by priority and then by age, over all the kinds of its lane', async ({ backend }) => {
    const order = [];
    const job = jobOf(async (_, { name }) => void order.push(name));
    await add(backend, 'one', { name: 'backlog' }, { priority: -1 });
    await add(backend, 'two', { name: 'first' });
    await add(backend, 'one', { name: 'second' });
    await add(backend, 'two', { name: 'urgent' }, { priority: 1 });
    await runDueJobs(backend, { one: job, two: job });
    expect(order).toEqual(['urgent', 'first', 'second', 'backlog']);
  });

  test('in a full lane holds up no other lane', async ({ backend }) => {
    const slow = gate();
    const quick = vi.fn();
    await times(3, (n) => add(backend, 'slow', { n }));
    start(backend, { slow: jobOf(slow.run, { lane: { perProcess: 2 } }), quick: jobOf(quick) });
    await add(backend, 'quick', {});
    await eventually(() => expect(quick).toHaveBeenCalled());
    expect(slow.run).toHaveBeenCalledTimes(2);
    slow.open();
    await eventually(() => expect(slow.run).toHaveBeenCalledTimes(3));
  });

  test('that fails gives its place to the next at once', async ({ backend }) => {
    // Stands still, so that the regular look at the queue never comes.
    const clock = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
    onTestFinished(() => clock.mockRestore());
    const run = vi.fn().mockRejectedValue(new Error('No'));
    await times(3, (n) => add(backend, 'work', { n }));
    start(backend, { work: jobOf(run) });
    await eventually(() => expect(run).toHaveBeenCalledTimes(3));
  });

  test('shares one statement with those of its lane that end with it', async ({ backend }) => {
    const clock = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
    onTestFinished(() => clock.mockRestore());
    const connect = vi.fn(backend.database.connect);
    const run = vi.fn();
    await times(30, (n) => add(backend, 'work', { n }));
    const counted = { ...backend, database: { ...backend.database, connect } };
    start(counted, { work: jobOf(run, { lane: { perProcess: 3 } }) });
    await eventually(() => expect(run).toHaveBeenCalledTimes(30));
    const forFirstLook = 3;
    expect(connect.mock.calls.length).toBeLessThanOrEqual(forFirstLook + 30 / 3);
  });

  test('runs once among many servers, which keep to the limit of its lane together', async ({ backend }) => {
    const seen = [];
    const running = { now: 0, most: 0 };
    const run = async (_, { n }) => {
      running.most = Math.max(running.most, ++running.now);
      await pause(30);
      running.now--;
      seen.push(n);
    };
    await times(30, (n) => add(backend, 'work', { n }));
    await times(4, () => runDueJobs(backend, { work: jobOf(run, { lane: { perProcess: 2, inAll: 3 } }) }));
    expect(seen.sort((a, b) => a - b)).toEqual([...Array(30).keys()]);
    expect(running.most).toBeLessThanOrEqual(3);
  });

  test('that fails is tried again later each time, and at last given up', async ({ backend, wait }) => {
    const [run, onGiveUp] = [vi.fn().mockRejectedValue(new Error('No')), vi.fn()];
    await add(backend, 'work', { n: 1 });
    for (const attempts of [1, 2, 3]) {
      await runDueJobs(backend, { work: jobOf(run, { onGiveUp }) });
      expect(run).toHaveBeenCalledTimes(attempts);
      await wait(1);
    }
    expect(backend.log.warn.mock.calls.map(([{ retrySeconds }]) => retrySeconds)).toEqual([5, 10, 0]);
    expect(onGiveUp.mock.calls).toEqual([[backend, { n: 1 }]]);
    expect(await select(backend, 'select id from jobs')).toEqual([]);
  });

  test('that waits is not held up by a clock set back', async ({ backend, wait }) => {
    const run = vi.fn().mockRejectedValueOnce(new Error('No'));
    await add(backend, 'work', {});
    await runDueJobs(backend, { work: jobOf(run) });
    await wait(-8 * 60);
    await runDueJobs(backend, { work: jobOf(run) });
    expect(run).toHaveBeenCalledTimes(2);
  });

  test.for([
    ['that has run out is taken over', "now() - interval '1 second'", 1],
    ['from before the clock was set back is taken over', "now() + interval '8 hours'", 1],
    ['that still holds is left alone', "now() + interval '29 seconds'", 0],
  ])('with a lease %s', async ([, leasedUntil, runs], { backend }) => {
    const run = vi.fn();
    await add(backend, 'work', {});
    await select(backend, `update jobs set state = 'running', attempts = 1, leased_until = ${leasedUntil}`);
    await runDueJobs(backend, { work: jobOf(run) });
    expect(run).toHaveBeenCalledTimes(runs as number);
  });

  test('that kills its server every time is given up', async ({ backend }) => {
    const [run, onGiveUp] = [vi.fn(), vi.fn()];
    await add(backend, 'work', {});
    await select(backend, `update jobs set state = 'running', attempts = 3, leased_until = '2020-01-01'`);
    await runDueJobs(backend, { work: jobOf(run, { onGiveUp }) });
    expect([run, onGiveUp].map(({ mock }) => mock.calls.length)).toEqual([0, 1]);
  });

  test('keeps its lease for as long as it runs', async ({ backend }) => {
    const slow = gate();
    await add(backend, 'work', {});
    start(backend, { work: jobOf(slow.run, { lane: { perProcess: 2 } }) });
    await eventually(() => expect(slow.run).toHaveBeenCalled());
    await select(backend, `update jobs set leased_until = '2020-01-01'`);
    await eventually(async () =>
      expect(await select(backend, 'select attempts from jobs where leased_until > now()')).toEqual([
        { attempts: 1 },
      ]),
    );
    slow.open();
  });

  test('that a stopping server cuts short goes back, at no cost in attempts', async ({ backend }) => {
    const run = vi.fn((_, __, { signal }) => pause(60_000, undefined, { signal }));
    await add(backend, 'work', {});
    const { stop } = start(backend, { work: jobOf(run) });
    await eventually(() => expect(run).toHaveBeenCalled());
    await stop();
    expect(await select(backend, 'select state, attempts from jobs')).toEqual([
      { state: 'ready', attempts: 0 },
    ]);
  });

  test('with a key is added once, for as long as the key is kept', async ({ backend, wait }) => {
    const run = vi.fn();
    const runsAfter = async (days) => {
      await wait(days * 24 * 60);
      await pruneJobs(backend);
      await times(2, () => add(backend, 'work', {}, { key: 'monday' }));
      await runDueJobs(backend, { work: jobOf(run, { keepKeyDays: 2 }) });
      return run.mock.calls.length;
    };
    expect([await runsAfter(0), await runsAfter(1), await runsAfter(1.1)]).toEqual([1, 1, 2]);
  });

  test('is not run again when the database was away as it ended', async ({ server, backend }) => {
    const connect = vi.fn(backend.database.connect);
    const run = vi.fn(async () => void connect.mockRejectedValueOnce(new Error('Connection terminated')));
    const flaky = await secondServer(server, { database: { ...backend.database, connect } });
    await add(backend, 'work', {});
    start(flaky.backend, { work: jobOf(run) });
    await eventually(async () => expect(await select(backend, 'select id from jobs')).toEqual([]));
    expect(run).toHaveBeenCalledOnce();
    expect(flaky.logged).toEqual([expect.stringContaining('The job queue could not be worked on')]);
  });
});

test('a scheduled job runs once a period among many servers, whichever way the clock jumps', async ({
  backend,
  wait,
}) => {
  const run = vi.fn();
  const runsAfter = async (minutes) => {
    await wait(minutes);
    await times(3, () => runDueJobs(backend, { chore: { everyMinutes: 60, run } }));
    return run.mock.calls.length;
  };
  const runs = [];
  for (const minutes of [0, 50, 11, 24 * 60, -48 * 60, 50, 10]) runs.push(await runsAfter(minutes));
  expect(runs).toEqual([1, 1, 2, 3, 4, 4, 5]);
});
