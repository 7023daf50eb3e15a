import { type AxiosAdapter, getAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection attempt fails. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The app's only path to the network. */
export interface Transport {
  /** The sync server's URL. Null in a build without one. */
  apiUrl: string | null;
  sendRequest: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export function createTransport(apiUrl: string | null): Transport {
  return {
    apiUrl,
    sendRequest: (config) => getAdapter(['xhr', 'http'])(config),
    openSocket(url, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = () => onOpen();
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = (event) => onClose(event.code);
      return socket;
    },
  };
}
