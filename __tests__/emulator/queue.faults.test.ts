import {runWithFaults} from '../../bench/lib/faultRun';

test('through faults and kills the server ends as after a clean run, and only invalid changes are flagged', async () => {
  const {faulty, clean} = await runWithFaults({
    actions: 400,
    faults: 60,
    seed: 7,
  });

  expect(faulty.state).toEqual(clean.state);
  expect(faulty.state.length).toBeGreaterThan(100);
  expect(faulty.counts).toEqual({
    actions: 400,
    faults: expect.any(Number),
    lost: 0,
    doubled: 0,
    invalid: 4,
    flagged: 4,
    wronglyFlagged: 0,
  });
  expect(faulty.counts.faults).toBeGreaterThan(50);
}, 300_000);
