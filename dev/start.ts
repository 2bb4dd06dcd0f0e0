import { runExpo } from '../scripts/build/expo';
import { ensureCatalog } from '../scripts/catalog/ensureCatalog';
import { runCommand } from '../scripts/runCommand';
import { createDevBackend } from './backend/createDevBackend';
import { TEST_LOGINS } from './backend/testLogins';

// Arguments are passed to `expo start`. A phone reaches the backend only if BACKEND_HOST is this
// computer's network address.
runCommand(async () => {
  const { DATABASE_URL: databaseUrl, BACKEND_HOST: host = 'localhost' } = process.env;
  const { foodCount } = await ensureCatalog();
  const { app } = await createDevBackend({ databaseUrl });
  const { port } = new URL(
    await app.listen({ host, port: Number(process.env.BACKEND_PORT ?? 8090) }),
  );
  const backendUrl = `http://${host}:${port}`;

  console.log(`Catalogue:  ${foodCount.toLocaleString('en-US')} foods`);
  console.log(
    `Backend:    ${databaseUrl ? 'PostgreSQL' : 'in memory'}, port ${port}; codes print here`,
  );
  for (const { username, password } of Object.values(TEST_LOGINS)) {
    console.log(`Test login: ${username} / ${password}`);
  }

  try {
    await runExpo(['start', ...process.argv.slice(2), 'dev'], { EXPO_PUBLIC_API_URL: backendUrl });
  } finally {
    await app.close();
  }
});
