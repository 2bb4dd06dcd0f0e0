import { prepareKillTrial } from '../../dev/faults/killTrials';
import { KILL_SCENARIOS } from '../../dev/faults/scenarios';
import { test } from './support/fixtures';

/** Late enough that the database file is partly overwritten, so the journal has to roll back. */
const LATE_FRACTION = 0.94;
/** Early enough that expo-sqlite has not yet created all of its files. */
const FIRST_LAUNCH_FRACTION = 0;

for (const scenario of KILL_SCENARIOS) {
  test(`the app recovers from SIGKILL during ${scenario.name} @faults`, async () => {
    test.slow();
    const runTrial = await prepareKillTrial({
      scenario,
      server: JSON.parse(process.env.APP_SERVER),
      workingDirectory: test.info().outputPath(),
    });
    await runTrial(scenario.prepareProfile ? LATE_FRACTION : FIRST_LAUNCH_FRACTION);
  });
}
