import { expect, test } from 'vitest';
import { runFaults } from './run';

test(
  'concurrent clients, lost replies, kill -9 and a restore break no invariant',
  { timeout: 600_000 },
  async ({ signal }) => {
    const report = await runFaults({
      seed: 'short',
      operations: 800,
      kills: 3,
      restores: 1,
      clusterUrl: process.env.TEST_DATABASE_URL,
      signal,
    });
    expect(report.violations).toEqual([]);

    // A run in which little happened would prove nothing.
    expect(Object.keys(report.acknowledged).join()).toBe(
      'approve,away,comments,reject,return,save,submit,upload,withdraw',
    );
    expect(Object.keys(report.refused)).toEqual(
      expect.arrayContaining(['alreadyProcessed', 'notYourStep', 'overlap']),
    );
    expect(Math.min(report.reductions, report.repliesLost, report.hungUp, report.cutByKill)).toBeGreaterThan(
      0,
    );
    expect(report.decidedByCover).toBeGreaterThan(0);
    expect(Math.min(report.exportsKilled, report.lostByRestores, report.paidFiles)).toBeGreaterThan(0);
  },
);
