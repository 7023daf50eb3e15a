import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeRequestError } from '@/app/api/describeRequestError';
import type { Member } from '@/app/api/schemas';
import { InfoRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { Notice } from '@/app/components/Notice';
import { PillButton } from '@/app/components/ui/PillButton';
import { useTheme } from '@/app/context/ThemeContext';
import type { Baby } from '@/app/domain/records';
import { useAppState } from '@/app/hooks/useAppState';
import { useSync } from '@/app/hooks/useSync';

import { MemberRow } from './MemberRow';

interface MembersSectionProps {
  baby: Baby;
  members: UseQueryResult<Member[]>;
  isOwner: boolean;
}

export function MembersSection({ baby, members, isOwner }: MembersSectionProps): ReactElement {
  const { api } = useSync();
  const { palette } = useTheme();
  const hasSeveralBabies = useAppState((state) => state.logs.length > 1);

  if (members.isError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="Can’t show who shares this log"
        message={describeRequestError(members.error)}
      >
        <PillButton label="Try again" onPress={members.refetch} />
      </Notice>
    );
  }
  return (
    <ListSection
      title="Who shares this log"
      footnote={hasSeveralBabies ? 'Each baby’s log has its own invite.' : undefined}
    >
      {members.isPending && (
        <InfoRow label="Loading…" tone="muted">
          <ActivityIndicator color={palette.accentText} />
        </InfoRow>
      )}
      {members.data?.map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          isRemovable={isOwner && member.role === 'partner'}
          onRemove={async () => {
            await api.removeMember(baby.id, member.userId);
            await members.refetch();
          }}
        />
      ))}
    </ListSection>
  );
}
