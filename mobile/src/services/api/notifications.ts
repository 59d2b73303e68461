import { pushStatusSchema, type PushRegistration, type PushStatus } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function registerPushToken(http: HttpClient, registration: PushRegistration): Promise<PushStatus> {
  const response = await http.put('/push-token', registration);
  return pushStatusSchema.parse(response.data);
}
