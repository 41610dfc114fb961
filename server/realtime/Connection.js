export const MOST_UNSENT_BYTES = 1024 * 1024;

/** One socket: answers its frames in order, and bounds what it can make the server hold. */
export class Connection {
  #socket;
  #request;
  #answer;
  #waiting = [];
  #working = null;
  #heard = true;
  #dismissed = false;

  constructor(socket, request, answer) {
    this.#socket = socket;
    this.#request = request;
    this.#answer = answer;
    socket.on('message', (bytes) => this.#receive(bytes));
    socket.on('pong', () => (this.#heard = true));
    // The library answers pings by itself, and those answers can pile up too.
    socket.on('ping', () => this.#dropIfBehind());
  }

  get sessionId() {
    return this.#request.user.sessionId;
  }

  /** `frame` is an object, or JSON that is ready to send. */
  send(frame) {
    this.#socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
    this.#dropIfBehind();
  }

  /** Drops the socket if nothing came from it since the last call. */
  checkPulse() {
    if (!this.#heard) return this.#socket.terminate();
    this.#heard = false;
    this.#socket.ping();
  }

  /** Closes the socket and ignores whatever else it sent. Resolves when its last frame is done. */
  async dismiss(code) {
    this.#dismissed = true;
    this.#waiting = [];
    this.#socket.close(code);
    await this.#working;
  }

  #receive(bytes) {
    if (this.#dismissed) return;
    this.#waiting.push(bytes);
    // Reading stops while frames wait, so a fast writer fills its own buffers and not ours.
    if (this.#working) this.#socket.pause();
    else this.#working = this.#work();
  }

  async #work() {
    while (this.#waiting.length > 0) {
      this.#heard = true;
      const reply = await this.#answer(this.#request, this.#waiting.shift());
      if (reply) this.send(reply);
    }
    this.#working = null;
    if (this.#socket.isPaused) this.#socket.resume();
  }

  // A close frame would only join the queue. The client catches up when it connects again.
  #dropIfBehind() {
    if (this.#socket.bufferedAmount > MOST_UNSENT_BYTES) this.#socket.terminate();
  }
}
