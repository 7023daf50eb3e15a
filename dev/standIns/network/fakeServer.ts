import type { Socket, SocketHandlers } from '@/app/services/network/transport';

export interface FakeRequest {
  /** Upper case. */
  method: string;
  path: string;
  /** Names are lower case. */
  headers: Record<string, string | undefined>;
  body: string | ArrayBuffer | undefined;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

export type SocketClient = Omit<SocketHandlers, 'onOpen'>;

/** The other end of a `FakeNetwork`. */
export interface FakeServer {
  handleRequest(request: FakeRequest): FakeResponse;
  acceptSocket(client: SocketClient): Socket;
}
