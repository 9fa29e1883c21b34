import type { Services } from "../services/services";
import { getBackoffDelayMs } from "./backoff";
import type { LiveEvent } from "./generated";

/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveSocketOptions extends Pick<Services, "apiUrl" | "openWebSocket"> {
  getToken: () => string | null;
  onEvent: (event: LiveEvent) => void;
  onUnauthorized: () => void;
}

interface LiveSocket {
  /** Replaces the current connection, and reconnects with backoff until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

export function createLiveSocket({
  apiUrl,
  openWebSocket = (url) => new WebSocket(url),
  getToken,
  onEvent,
  onUnauthorized,
}: LiveSocketOptions): LiveSocket {
  let socket: ReturnType<typeof openWebSocket> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartIdleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function scheduleReconnect(): void {
    disconnect();
    failureCount += 1;
    timer = setTimeout(connect, getBackoffDelayMs(failureCount));
  }

  function connect(): void {
    disconnect();
    restartIdleTimer();
    socket = openWebSocket(`${apiUrl.replace(/^http/, "ws")}/live`);
    // A token in the URL would reach proxy logs.
    socket.onopen = () => socket?.send(JSON.stringify({ token: getToken() }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartIdleTimer();
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
    };
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  return { connect, disconnect };
}
