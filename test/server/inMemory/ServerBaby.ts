import { randomUUID } from 'node:crypto';

import type { ApiTypes } from '@/app/api/schemas';
import type { Account } from '@/app/domain/sharing';
import { DAY_MS } from '@/app/domain/time';
import type { Clock } from '@/app/services/clock';
import type { FakeRequest } from '@/dev/standIns/network/fakeServer';

import { RecordLog } from './RecordLog';
import { RouteError } from './RouteError';

const MAX_MEMBERS = 8;

/** One baby's records, members, invite and report links. */
export class ServerBaby {
  readonly recordLog = new RecordLog();
  /** Oldest first. */
  members: ApiTypes['Member'][] = [];
  /** Newest first. */
  reports: ApiTypes['Report'][] = [];
  inviteCode: string | null = null;
  isInviteUsed = false;

  constructor(
    readonly id: string,
    private readonly clock: Clock,
  ) {}

  findMember(userId: string): ApiTypes['Member'] | undefined {
    return this.members.find((member) => member.userId === userId);
  }

  getShare(userId: string): ApiTypes['Share'] {
    const member = this.findMember(userId);
    if (!member) throw new RouteError('notMember');
    return { babyId: this.id, role: member.role, joinedAt: member.joinedAt };
  }

  requireOwner(userId: string): void {
    if (this.getShare(userId).role !== 'owner') throw new RouteError('ownerRequired');
  }

  addMember(account: Account, role: ApiTypes['Role']): void {
    if (this.members.length >= MAX_MEMBERS) throw new RouteError('memberLimitReached');
    this.members.push({ ...account, role, joinedAt: this.getTimestamp() });
  }

  removeMember(callerId: string, userId: string): void {
    if (callerId !== userId) this.requireOwner(callerId);
    const member = this.findMember(userId);
    if (!member) throw new RouteError('notFound');
    if (member.role === 'owner') throw new RouteError('ownerCannotLeave');
    this.removeAccount(userId);
  }

  /** The longest-standing member that remains is the owner. */
  removeAccount(userId: string): void {
    this.members = this.members
      .filter((member) => member.userId !== userId)
      .map((member, index) => ({ ...member, role: index === 0 ? 'owner' : 'partner' }));
  }

  /** Without members nobody can read the baby, and its id stays reserved. */
  eraseBaby(callerId: string): void {
    this.requireOwner(callerId);
    this.members = [];
  }

  createInvite(callerId: string, code: string): ApiTypes['Invite'] {
    this.requireOwner(callerId);
    this.inviteCode = code;
    this.isInviteUsed = false;
    return { code, expiresAt: this.getTimestamp(2 * DAY_MS) };
  }

  addReport({ headers, body = '' }: FakeRequest): ApiTypes['Report'] {
    const id = randomUUID();
    const report: ApiTypes['Report'] = {
      id,
      format: headers['content-type'] === 'application/pdf' ? 'pdf' : 'csv',
      url: `https://api.napling.test/reports/${id.replaceAll('-', '')}`,
      sizeBytes: Buffer.byteLength(body),
      createdAt: this.getTimestamp(),
      expiresAt: this.getTimestamp(7 * DAY_MS),
    };
    this.reports.unshift(report);
    return report;
  }

  revokeReport(reportId: string): void {
    if (!this.reports.some(({ id }) => id === reportId)) throw new RouteError('notFound');
    this.reports = this.reports.filter(({ id }) => id !== reportId);
  }

  private getTimestamp(offsetMs = 0): string {
    return new Date(this.clock.getNow() + offsetMs).toISOString();
  }
}
