/** Stands in for `WebSocket` in component tests, which play the server's part. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  /** Replaces the global `WebSocket` and forgets earlier sockets. */
  static install(): void {
    FakeSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeSocket });
  }

  static getLatest(): FakeSocket {
    return FakeSocket.instances[FakeSocket.instances.length - 1];
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  acceptConnection(): void {
    this.onopen?.();
    this.emitEvent({ type: 'ready' });
  }

  emitEvent(event: object): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  dropConnection(code = 1006): void {
    this.onclose?.({ code });
  }
}
