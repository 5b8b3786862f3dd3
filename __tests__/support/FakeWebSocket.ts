/** Replaces the global WebSocket. It connects to nothing; a test plays the server with `emit`. */
export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url, protocols) {
    this.url = url;
    this.protocols = protocols;
    FakeWebSocket.instances.push(this);
  }

  send(message) {
    this.sentMessages.push(message);
  }

  close() {
    this.isClosed = true;
  }

  /** Calls the `onopen`, `onmessage` or `onclose` handler. */
  emit(type, event = {}) {
    this[`on${type}`]?.(event);
  }
}
