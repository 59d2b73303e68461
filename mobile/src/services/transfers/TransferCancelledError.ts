/** The user cancelled the transfer, or the session ended. */
export class TransferCancelledError extends Error {
  override name = 'TransferCancelledError';
}
