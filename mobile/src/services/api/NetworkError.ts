/** The request got no answer from the server, so it may or may not have taken effect. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}
