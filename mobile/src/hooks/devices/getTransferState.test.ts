import { getTransferState } from './getTransferState';

const localProgress = { status: 'running', transferredBytes: 10 } as const;
const remoteProgress = { transferId: 'transfer', status: 'uploading', transferredBytes: 20 } as const;

it.each([
  ['uploading', 'source', { stage: 'uploading', transferredBytes: 10 }],
  ['uploading', 'target', { stage: 'sourceUploading', transferredBytes: 20 }],
  ['queued', 'target', { stage: 'downloading', transferredBytes: 10 }],
  ['delivered', 'observer', { stage: 'delivered' }],
  ['delivered', 'target', { stage: 'received' }],
] as const)('maps status %s on the %s to %o', (status, role, expectedState) => {
  expect(getTransferState({ status, failureReason: null }, { role, localProgress, remoteProgress })).toEqual(
    expectedState,
  );
});

it('ignores a report from the upload once the transfer is queued', () => {
  const state = getTransferState(
    { status: 'queued', failureReason: null },
    { role: 'observer', localProgress, remoteProgress },
  );

  expect(state).toEqual({ stage: 'queued' });
});
