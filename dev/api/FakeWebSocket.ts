import type { LiveEvent } from "../../src/api/generated";

const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface SocketServer {
  isReachable: boolean;
  handshakeMs: number;
  isValidToken: (token: string) => boolean;
}

/** One connection to `/live`. */
export class FakeWebSocket {
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  isClosed = false;
  readonly sentMessages: unknown[] = [];

  constructor(
    readonly url: string,
    private readonly server: SocketServer,
  ) {
    const finishHandshake = (): void => {
      if (server.isReachable) this.onopen?.({ type: "open" } as Event);
      else this.close(ABNORMAL_CLOSE_CODE);
    };
    if (server.handshakeMs > 0) setTimeout(finishHandshake, server.handshakeMs);
    else void Promise.resolve().then(finishHandshake);
  }

  send(data: string): void {
    const message = JSON.parse(data);
    this.sentMessages.push(message);
    if (this.server.isValidToken(message.token)) this.receiveEvent({ type: "ready", ids: [] });
    else this.close(UNAUTHORIZED_CLOSE_CODE);
  }

  close(code?: number): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onclose?.({ code } as CloseEvent);
  }

  receiveEvent(event: LiveEvent): void {
    if (!this.isClosed) this.onmessage?.({ data: JSON.stringify(event) } as MessageEvent);
  }
}
