import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { describeRequestError } from '@/app/api/describeRequestError';
import { BabyControl } from '@/app/components/BabyControl';
import { ListSection } from '@/app/components/ListSection';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { FieldError } from '@/app/components/ui/FieldError';
import type { Baby } from '@/app/domain/records';
import { SECOND_MS } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { useShareText } from '@/app/hooks/useShareText';
import { useSync } from '@/app/hooks/useSync';

import { InviteCard } from './InviteCard';
import { JoinRow } from './JoinRow';
import { MembersSection } from './MembersSection';
import { SharingIntroduction } from './SharingIntroduction';
import { formatInvitation } from '../codes';
import { RequestRow } from '../parts/RequestRow';
import { useMembers, useRefreshedShares } from '../parts/useAccountQueries';

/** The server announces no new members, so the list is polled while an invite is on screen. */
const MEMBER_POLL_INTERVAL_MS = 4 * SECOND_MS;

export function SharedLogView({ baby }: { baby: Baby }): ReactElement {
  const { api, sharing } = useSync();
  const shareText = useShareText();
  useRefreshedShares();
  const isOwner = useAppState((state) => state.shares[baby.id]?.role === 'owner');
  const request = useMutation({ mutationFn: () => api.createInvite(baby.id) });
  const { data: invite, reset: clearInvite } = request;
  const members = useMembers(baby.id, invite && MEMBER_POLL_INTERVAL_MS);
  const memberCount = members.data?.length ?? 1;

  // A new member has used the code.
  useEffect(() => clearInvite(), [memberCount, clearInvite]);

  const inviteButton = invite ? (
    <Button
      icon="share-outline"
      label="Send invite"
      onPress={() => shareText(formatInvitation(baby.name, invite.code))}
    />
  ) : (
    <>
      {request.isError && <FieldError message={describeRequestError(request.error)} />}
      <Button
        icon="person-add-outline"
        label={memberCount > 1 ? 'Invite someone else' : 'Invite a partner'}
        isBusy={request.isPending}
        onPress={request.mutate}
      />
    </>
  );

  return (
    <StackScreen title="Partner" footer={isOwner && inviteButton}>
      <BabyControl />
      {invite ? <InviteCard invite={invite} babyName={baby.name} /> : <SharingIntroduction />}
      <MembersSection baby={baby} members={members} isOwner={isOwner} />
      <ListSection>
        <JoinRow />
        {!isOwner && (
          <RequestRow
            icon="exit"
            label="Leave this log"
            tone="danger"
            sheet={{
              title: `Leave ${baby.name}’s log?`,
              message:
                'It stops syncing here, and this phone keeps its copy. Coming back takes a new invite.',
              confirmLabel: 'Leave',
              isDestructive: true,
              onConfirm: () => sharing.leaveBaby(baby.id),
            }}
          />
        )}
      </ListSection>
    </StackScreen>
  );
}
