import { SECOND } from '../clock.js';

const TIMEOUT_MS = 5 * SECOND;

/** Hands a code to the operator's own gateway, which sends the text message. */
export async function callGateway({ url, secret }, { phone, code }) {
  const answer = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(secret && { authorization: `Bearer ${secret}` }),
    },
    body: JSON.stringify({ phone, code }),
    // A redirect would take the code to an address that the operator never named.
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await answer.body?.cancel();
  if (!answer.ok) throw new Error(`The gateway answered ${answer.status}.`);
}
