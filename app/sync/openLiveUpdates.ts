import type { TokenSource } from '@/app/api/HttpClient';
import type { ApiTypes } from '@/app/api/schemas';
import type { Socket, Transport } from '@/app/services/network/transport';

import { getBackoffDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a socket to `/live` open and calls `onChange` for each message. The server sends one on
 * connecting, so a change during a gap is not missed. Returns the function that closes the socket.
 */
export function openLiveUpdates(
  transport: Transport,
  tokenSource: TokenSource,
  onChange: () => void,
): () => void {
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  /** Resolves when the connection ends. */
  async function runConnection(apiUrl: string): Promise<void> {
    const token = await tokenSource.requireToken();
    if (isClosed) return;
    const authentication: ApiTypes['LiveAuthentication'] = { token };
    const closeCode = await new Promise<number>((onClose) => {
      socket = transport.openSocket(apiUrl.replace(/^http/, 'ws').replace(/\/?$/, '/live'), {
        onOpen: () => socket?.send(JSON.stringify(authentication)),
        onMessage() {
          failureCount = 0;
          onChange();
        },
        onClose,
      });
    });
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) await tokenSource.invalidateToken(token);
  }

  function scheduleReconnect(): void {
    failureCount += 1;
    if (!isClosed) reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(failureCount));
  }

  function connectSocket(): void {
    if (transport.apiUrl !== null) {
      runConnection(transport.apiUrl).then(scheduleReconnect, scheduleReconnect);
    }
  }

  connectSocket();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
