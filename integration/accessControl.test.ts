import { randomUUID } from 'node:crypto';

import { createUser } from '@tern/dev/server/testing/fixtures';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { partition } from 'es-toolkit';
import { Manager } from 'socket.io-client';
import { describe, expect, it, vi } from 'vitest';

import { buildInput, callOperation, callRoute, isRoute } from './support/access/callOperation';
import { listServerOperations } from './support/access/listServerOperations';
import { buildMalformedInputs } from './support/access/malformedInputs';
import { buildOperations } from './support/access/operations';
import { createPrivateResources, listPrivateValues, readPrivateResources } from './support/access/privateResources';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
// In Socket.IO's wire format: an EVENT packet (2) that asks for the acknowledgement with id 1.
const EVENT_PACKET_PREFIX = '21';

const server = await startSuiteServer();
const resources = await createPrivateResources(server);
const operations = buildOperations(resources);
const names = Object.keys(operations);
const [routeNames, eventNames] = partition(names, isRoute);

it('has a row for every route and socket event', () => {
  expect(names.toSorted()).toEqual(listServerOperations(server.context).toSorted());
});

describe('without a session', () => {
  const [publicRouteNames, privateRouteNames] = partition(routeNames, (name) => Boolean(operations[name].isPublic));

  it.each(publicRouteNames)('%s is served', async (name) => {
    expect(await callRoute(server.url, name, buildInput(name, resources))).toEqual({
      status: operations[name].status,
      text: expect.not.stringContaining('session_invalid'),
    });
  });

  it.each(privateRouteNames)('%s is refused', async (name) => {
    expect(await callRoute(server.url, name, buildInput(name, resources))).toMatchObject({ status: 401 });
  });

  it.each(eventNames)('%s closes the connection without a reply', async (name) => {
    const { engine } = new Manager(server.url, { transports: ['websocket'], reconnection: false });
    const handleMessage = vi.fn();
    engine.on('message', handleMessage);

    engine.send(EVENT_PACKET_PREFIX + JSON.stringify([name, operations[name].body]));

    await expect.poll(() => engine.readyState).toBe('closed');
    expect(handleMessage).not.toHaveBeenCalled();
  });
});

describe('as an unrelated user', async () => {
  const stranger = await createUser(server);

  /** A user whose write succeeds, such as a friend request or a block, may no longer be unrelated. */
  async function getCaller(name: string) {
    const isSuccessfulWrite = operations[name].status < 400 && !name.startsWith('GET ');
    return isSuccessfulWrite ? createUser(server) : stranger;
  }

  it.each(names)('%s reveals nothing', async (name) => {
    const input = buildInput(name, resources);
    const unknownValues = listPrivateValues(resources).filter((value) => !JSON.stringify(input).includes(value));

    const { status, text } = await callOperation(await getCaller(name), name, input);

    const revealedValues = unknownValues.filter((value) => text.includes(value));
    expect({ status, revealedValues }).toEqual({ status: operations[name].status, revealedValues: [] });
  });

  // For `POST /uploads`, an unknown id starts a new upload.
  const notFoundNames = names.filter((name) => operations[name].status === 404 && name !== 'POST /uploads');

  it.each(notFoundNames)('%s answers as for unknown ids', async (name) => {
    const input = buildInput(name, resources);
    const unknownIdInput = JSON.parse(JSON.stringify(input).replace(UUID, () => randomUUID()));
    const expected = await callOperation(stranger, name, unknownIdInput);

    const { text } = await callOperation(stranger, name, input);

    expect(text.replace(UUID, '<id>')).toBe(expected.text.replace(UUID, '<id>'));
  });

  it('changes nothing by calling every operation', async () => {
    const caller = await createUser(server);
    const expected = await readPrivateResources(resources);

    for (const name of names.filter((name) => name !== 'DELETE /session')) {
      await callOperation(caller, name, buildInput(name, resources));
    }

    expect(await readPrivateResources(resources)).toEqual(expected);
  });
});

describe('with malformed input from the owner', async () => {
  const sharedResources = await createPrivateResources(server);

  it.each(names)('%s causes no server error', async (name) => {
    const ownResources = operations[name].isDestructive ? await createPrivateResources(server) : sharedResources;

    const results = await Promise.all(
      buildMalformedInputs(name, ownResources).map(async (input) => ({
        input,
        ...(await callOperation(ownResources.owner, name, input)),
      })),
    );

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});
