// Runs the domain tests once per process time zone. The rules must not depend on that zone.
import { spawnSync } from 'node:child_process';

import { TIME_ZONES } from '../test/support/timeZones';

const JEST_ARGUMENTS = ['src/domain', '--selectProjects', 'node', '--reporters', 'summary'];

for (const timeZone of TIME_ZONES) {
  console.log(`\nTZ=${timeZone}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...JEST_ARGUMENTS],
    {
      env: { ...process.env, TZ: timeZone },
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(1);
}
