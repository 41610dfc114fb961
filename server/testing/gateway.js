import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Stands in for an operator's SMS gateway. Replace `answer` to make it fail. */
export async function startGateway() {
  const server = createServer(async (request, response) => {
    gateway.calls.push({ ...(await json(request)), authorization: request.headers.authorization });
    gateway.answer(response);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  const gateway = {
    calls: [],
    answer: (response) => response.end(),
    codeFor: (phone) => gateway.calls.findLast((call) => call.phone.endsWith(phone)).code,
    /** All that real mode needs to start. */
    env: {
      OPERATOR_NAME: '示例运营有限公司',
      OPERATOR_CONTACT: 'privacy@example.com',
      CODE_WEBHOOK_URL: `http://127.0.0.1:${server.address().port}/codes`,
    },
  };
  return gateway;
}
