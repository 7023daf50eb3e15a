import type { Connectivity } from '@/app/services/network/connectivity';
import type { Socket, SocketHandlers, Transport } from '@/app/services/network/transport';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { FakeRequest, FakeResponse, FakeServer } from './fakeServer';

const ABNORMAL_CLOSE_CODE = 1006;

/** Handles a request in transit. `forwardRequest` delivers it. Throwing drops the connection. */
export type Interceptor = (
  forwardRequest: () => FakeResponse,
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse>;

function toFakeRequest({ method, url, headers, data }: InternalAxiosRequestConfig): FakeRequest {
  const headerEntries = Object.entries(headers.toJSON(true));
  return {
    method: String(method).toUpperCase(),
    path: String(url),
    headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), value])),
    body: data,
  };
}

/** One phone's connection to `server`, inside the process. Without a server every request fails. */
export class FakeNetwork implements Transport, Connectivity {
  readonly apiUrl = 'https://api.napling.test';
  /** Every attempt, including those that failed. */
  readonly requests: FakeRequest[] = [];
  readonly socketUrls: string[] = [];
  interceptor: Interceptor | null = null;
  private isOnline = true;
  private readonly reconnectListeners = new Set<() => void>();
  private readonly socketClosers = new Set<(code: number) => void>();

  constructor(private readonly server: FakeServer | null = null) {}

  readonly sendRequest = (config: InternalAxiosRequestConfig): Promise<AxiosResponse> =>
    new Promise((resolve, reject) => {
      const rejectWithCode = (code: string): void => reject(new AxiosError(code, code, config));
      const timer = setTimeout(() => rejectWithCode(AxiosError.ECONNABORTED), config.timeout);
      this.deliverRequest(toFakeRequest(config))
        .then(({ status, headers = {}, body = '' }) =>
          resolve({ status, statusText: '', headers, data: body, config }),
        )
        .catch(() => rejectWithCode(AxiosError.ERR_NETWORK))
        .finally(() => clearTimeout(timer));
    });

  openSocket(url: string, { onOpen, onMessage, onClose }: SocketHandlers): Socket {
    this.socketUrls.push(url);
    const closeSocket = (code: number): void => {
      serverSocket?.close();
      if (this.socketClosers.delete(closeSocket)) onClose(code);
    };
    const serverSocket = this.findServer()?.acceptSocket({ onMessage, onClose: closeSocket });
    this.socketClosers.add(closeSocket);
    void Promise.resolve().then(() => {
      if (!serverSocket) closeSocket(ABNORMAL_CLOSE_CODE);
      if (this.socketClosers.has(closeSocket)) onOpen();
    });
    return {
      send: (text) => serverSocket?.send(text),
      close: () => closeSocket(ABNORMAL_CLOSE_CODE),
    };
  }

  subscribeToReconnect(listener: () => void): () => void {
    this.reconnectListeners.add(listener);
    return () => this.reconnectListeners.delete(listener);
  }

  countOpenSockets(): number {
    return this.socketClosers.size;
  }

  dropSockets(): void {
    for (const closeSocket of [...this.socketClosers]) closeSocket(ABNORMAL_CLOSE_CODE);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) this.reconnectListeners.forEach((listener) => listener());
    else this.dropSockets();
  }

  private findServer(): FakeServer | null {
    return this.isOnline ? this.server : null;
  }

  private async deliverRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    const server = this.findServer();
    if (!server) throw new Error(`no server is reachable for ${request.method} ${request.path}`);
    const forwardRequest = (): FakeResponse => server.handleRequest(request);
    return this.interceptor ? this.interceptor(forwardRequest, request) : forwardRequest();
  }
}
