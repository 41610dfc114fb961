/**
 * One person's HTTP client. `get`, `post` and the rest give the body and throw on a refusal;
 * `call` gives `{status, body, headers}` whatever the answer.
 */
export function createClient(url, accessToken) {
  const client = {
    url,
    accessToken,
    async call(method, path, body, headers = {}) {
      const json = body !== undefined && !(body instanceof FormData);
      const answer = await fetch(client.url + path, {
        method,
        body: json ? JSON.stringify(body) : body,
        headers: {
          'accept-language': 'en',
          ...(json && { 'content-type': 'application/json' }),
          ...(client.accessToken && { authorization: `Bearer ${client.accessToken}` }),
          ...headers,
        },
      });
      const isJson = answer.headers.get('content-type')?.includes('json');
      return {
        status: answer.status,
        headers: answer.headers,
        body: isJson ? await answer.json() : Buffer.from(await answer.arrayBuffer()),
      };
    },

    /** "409 stale_revision": a refusal in a form that one assertion can check. */
    async refusal(method, path, body) {
      const answer = await client.call(method, path, body);
      return `${answer.status} ${answer.body.reason}`;
    },

    /** The items of every page of a list. */
    async all(path) {
      const items = [];
      const address = new URL(path, client.url);
      for (;;) {
        const page = await client.get(address.pathname + address.search);
        items.push(...page.items);
        if (!page.nextCursor) return items;
        address.searchParams.set('cursor', page.nextCursor);
      }
    },

    /** Needed after the test clock has moved past the access token's life. */
    async refresh() {
      const { refreshToken } = client;
      return Object.assign(client, await client.post('/auth/refresh', { refreshToken }));
    },
  };
  for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
    client[method.toLowerCase()] = async (path, body) => {
      const answer = await client.call(method, path, body);
      if (answer.status < 300) return answer.body;
      throw new Error(`${method} ${path} gave ${answer.status} ${JSON.stringify(answer.body)}`);
    };
  }
  return client;
}
