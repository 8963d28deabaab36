import assert from 'node:assert/strict';

export type ApiClient = ReturnType<typeof createApiClient>;

/** A plain HTTP client. It uses literal paths, so that a test fails if a published path changes. */
export function createApiClient(baseUrl: string, getToken: () => any = () => undefined) {
  /** Returns the reply whatever its status. */
  async function sendRequest(method: string, path: string, body?: any, headers = {}) {
    const token = await getToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    const replyBody = isJsonReply ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: response.headers, bytes, body: replyBody };
  }

  /** Asserts status 200 and returns the body. */
  async function fetchBody(method: string, path: string, body?: any, headers?: object) {
    const reply = await sendRequest(method, path, body, headers);
    assert.equal(reply.status, 200, `${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return {
    getToken,
    sendRequest,
    get: (path: string) => fetchBody('GET', path),
    put: (path: string, body: object) => fetchBody('PUT', path, body),
    post: (path: string, body?: object, headers?: object) => fetchBody('POST', path, body, headers),
    delete: (path: string) => fetchBody('DELETE', path),
  };
}

export function assertRefusal(reply: { status: number; body: any }, status: number, code: string) {
  assert.deepEqual({ status: reply.status, code: reply.body.code }, { status, code });
}
