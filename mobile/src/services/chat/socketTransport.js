/** The real transport. `request` is the HTTP client; `getAddress` gives the socket's, with a token. */
export function createSocketTransport({ request, getAddress }) {
  let firstAttempt = true;

  async function prepareAddress() {
    const reconnecting = !firstAttempt;
    firstAttempt = false;
    // A refused upgrade does not say why. This call does, and the HTTP client acts on it: it renews
    // an expired token, signs out an ended session, or brings up new privacy lists.
    if (reconnecting) await request({ url: '/conversations/unread' });
    return getAddress();
  }

  return {
    connect({ onOpen, onFrame, onClose }) {
      let socket;
      let closed = false;
      prepareAddress()
        .then((address) => {
          if (closed) return;
          socket = new WebSocket(address);
          socket.onopen = onOpen;
          socket.onmessage = ({ data }) => onFrame(JSON.parse(data));
          socket.onerror = onClose;
          socket.onclose = onClose;
        })
        .catch(onClose);
      return {
        send: (frame) => socket.send(JSON.stringify(frame)),
        close() {
          closed = true;
          socket?.close();
        },
      };
    },

    fetchMessages: (conversationId, params) =>
      request({ url: `/conversations/${encodeURIComponent(conversationId)}/messages`, params }),
  };
}
