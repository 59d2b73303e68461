import { randomUUID } from 'node:crypto';

import { findFreePort, startLocalService } from '@tern/dev/startLocalService';

import { expect, test as base } from '../support/callFixtures';
import { acceptCall, callBob, expectFramesToRise, getRemoteVideos, listReports } from '../support/calls';

const test = base.extend({
  serverEnvironment: [
    async ({ serverEnvironment }, provide) => {
      const port = await findFreePort();
      const secret = randomUUID();
      const coturnArguments = [
        ...['-n', '--no-cli', '--no-tls', '--no-dtls', '--log-file=stdout', '--pidfile=', '--db=:memory:'],
        ...['--listening-ip=127.0.0.1', `--listening-port=${port}`, '--relay-ip=127.0.0.1', '--allow-loopback-peers'],
        ...['--realm=tern.test', '--use-auth-secret', `--static-auth-secret=${secret}`],
      ];
      const coturn = await startLocalService('turnserver', coturnArguments, port);
      await provide({
        ...serverEnvironment,
        TURN_URLS: `turn:127.0.0.1:${port}`,
        TURN_SECRET: secret,
        ICE_TRANSPORT_POLICY: 'relay',
      });
      await coturn.stop();
    },
    { scope: 'worker' },
  ],
});

test('a relay-only call carries video through coturn', async ({ phones: { callerPage, calleePage } }) => {
  await callBob(callerPage, 'Video call');

  await acceptCall(calleePage);

  for (const page of [callerPage, calleePage]) {
    await expectFramesToRise(getRemoteVideos(page));
    const candidates = await listReports<{ candidateType: string }>(page, 'local-candidate');
    expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(new Set(['relay']));
  }
});
