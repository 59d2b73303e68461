import { once } from 'node:events';

import { SetupError } from './server/databases';
import { PEOPLE } from './server/seed/people';
import { startDevServer } from './server/startDevServer';
import { TEST_PASSWORD } from './server/testing/fixtures';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from './spawnExpo';

const API_PORT = 4000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const SUMMARY = `
Tern is running.

  Browser preview   http://localhost:${PREVIEW_PORT}   (a second tab is a second device)
  API               http://localhost:${API_PORT}
  Metro             http://localhost:${METRO_PORT}   (for a development build on a phone)

  Test logins       ${PEOPLE.maya.address} and ${PEOPLE.lucia.address}, password ${TEST_PASSWORD}
  Fakes             E-mail and SMS: one-time codes appear in this log.
                    Translation: a new message comes back as "[es→en] text".
                    Push: what a phone would get appears in this log.
`;

async function main(): Promise<void> {
  const server = await startDevServer(API_PORT, PREVIEW_PORT);
  const bundlers = [
    spawnExpo(MOBILE_DIRECTORY, ['start', '--dev-client', '--port', String(METRO_PORT)]),
    spawnExpo(PREVIEW_DIRECTORY, ['start', '--web', '--port', String(PREVIEW_PORT)]),
  ];
  console.log(SUMMARY);

  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...bundlers.map((bundler) => once(bundler, 'exit')),
  ]);
  process.exitCode = bundlers.find((bundler) => bundler.exitCode)?.exitCode ?? 0;
  bundlers.forEach((bundler) => bundler.kill());
  await server.close();
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
