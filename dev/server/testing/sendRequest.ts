export interface TestResponse<Body = unknown> {
  status: number;
  body: Body;
}

interface RequestOptions {
  token?: string;
  body?: unknown;
}

/** `route` has the form `POST /auth/codes`. */
export async function sendRequest<Body = unknown>(
  serverUrl: string,
  route: string,
  { token, body }: RequestOptions = {},
): Promise<TestResponse<Body>> {
  const [method, path = ''] = route.split(' ');
  const response = await fetch(serverUrl + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: (response.status === 204 ? undefined : await response.json()) as Body };
}

export function requireSuccess<Body>({ status, body }: TestResponse<Body>): Body {
  if (status >= 400) {
    throw new Error(`Request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
