import * as z from 'zod/mini';

import { MINUTE_MS } from '@/app/domain/time';
import type { IncomingChanges, OutgoingChanges } from '@/app/sync/SyncStore';

import type { HttpClient } from './HttpClient';
import {
  type ApiTypes,
  type Invite,
  inviteSchema,
  type JoinResponse,
  joinResponseSchema,
  type Member,
  memberSchema,
  type ReportLink,
  reportLinkSchema,
  type SharedBaby,
  sharedBabySchema,
  syncRequestSchema,
  syncResponseSchema,
  verifyResponseSchema,
} from './schemas';

const REPORT_CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

/** A report can be 5 MiB, and cannot be sent in parts. */
const REPORT_UPLOAD_TIMEOUT_MS = MINUTE_MS;

/** One method for each route of the sync server. Instants are epoch milliseconds. */
export class ApiClient {
  constructor(private readonly http: HttpClient) {}

  requestCode(data: ApiTypes['CodeRequest']): Promise<void> {
    return this.http.requestNoContent({ method: 'POST', path: '/auth/code', data, token: null });
  }

  verifyCode(data: ApiTypes['VerifyRequest']): Promise<ApiTypes['VerifyResponse']> {
    return this.http.requestJson(verifyResponseSchema, {
      method: 'POST',
      path: '/auth/verify',
      data,
      token: null,
    });
  }

  logOut(token: string): Promise<void> {
    return this.http.requestNoContent({ method: 'POST', path: '/auth/logout', token });
  }

  deleteAccount(): Promise<void> {
    return this.http.requestNoContent({ method: 'DELETE', path: '/account' });
  }

  listBabies(): Promise<SharedBaby[]> {
    return this.http.requestJson(z.array(sharedBabySchema), { method: 'GET', path: '/babies' });
  }

  eraseBaby(babyId: string): Promise<void> {
    return this.http.requestNoContent({
      method: 'DELETE',
      path: '/babies/{id}',
      pathParameters: { id: babyId },
    });
  }

  async exchangeChanges(outgoing: OutgoingChanges): Promise<IncomingChanges> {
    const records = { sessions: [...outgoing.sessions], feeds: [...outgoing.feeds] };
    const { rejected, ...incoming } = await this.http.requestJson(syncResponseSchema, {
      method: 'POST',
      path: '/sync',
      data: z.encode(syncRequestSchema, { ...outgoing, ...records }),
    });
    return { ...incoming, rejectedIds: rejected.map(({ id }) => id) };
  }

  createInvite(babyId: string): Promise<Invite> {
    return this.http.requestJson(inviteSchema, {
      method: 'POST',
      path: '/babies/{id}/invite',
      pathParameters: { id: babyId },
    });
  }

  joinBaby(data: ApiTypes['JoinRequest']): Promise<JoinResponse> {
    return this.http.requestJson(joinResponseSchema, { method: 'POST', path: '/join', data });
  }

  listMembers(babyId: string): Promise<Member[]> {
    return this.http.requestJson(z.array(memberSchema), {
      method: 'GET',
      path: '/babies/{id}/members',
      pathParameters: { id: babyId },
    });
  }

  removeMember(babyId: string, userId: string): Promise<void> {
    return this.http.requestNoContent({
      method: 'DELETE',
      path: '/babies/{id}/members/{userId}',
      pathParameters: { id: babyId, userId },
    });
  }

  uploadReport(
    babyId: string,
    format: ReportLink['format'],
    bytes: Uint8Array,
  ): Promise<ReportLink> {
    return this.http.requestJson(reportLinkSchema, {
      method: 'POST',
      path: '/babies/{id}/reports',
      pathParameters: { id: babyId },
      // Given a view, axios would send its whole underlying buffer.
      data: new Uint8Array(bytes).buffer,
      headers: { 'Content-Type': REPORT_CONTENT_TYPES[format] },
      timeout: REPORT_UPLOAD_TIMEOUT_MS,
    });
  }

  listReports(babyId: string): Promise<ReportLink[]> {
    return this.http.requestJson(z.array(reportLinkSchema), {
      method: 'GET',
      path: '/babies/{id}/reports',
      pathParameters: { id: babyId },
    });
  }

  revokeReport(babyId: string, reportId: string): Promise<void> {
    return this.http.requestNoContent({
      method: 'DELETE',
      path: '/babies/{id}/reports/{reportId}',
      pathParameters: { id: babyId, reportId },
    });
  }
}
