import { parseArgs } from 'node:util';

import { formatNumber } from '@/domain/text/formatNumber';

import { MIN_RELEASE_FOOD_COUNT } from '../catalog/catalogDirectory';
import { ensureCatalog } from '../catalog/ensureCatalog';
import { runCommand } from '../runCommand';
import { buildApp, PLATFORMS } from './buildApp';
import { buildServer } from './buildServer';

runCommand(async () => {
  const { values } = parseArgs({ options: { release: { type: 'boolean' } } });
  const { foodCount } = await ensureCatalog();
  if (values.release && foodCount < MIN_RELEASE_FOOD_COUNT) {
    throw new Error(
      `A release needs ${formatNumber(MIN_RELEASE_FOOD_COUNT)} foods, but the catalogue has ` +
        `${formatNumber(foodCount)}. Run "npm run catalog" first.`,
    );
  }

  for (const platform of PLATFORMS) await buildApp(platform);
  await buildServer();
  console.log(
    `Built ${PLATFORMS.join(', ')} and the server in dist/, with ${formatNumber(foodCount)} foods.`,
  );
});
