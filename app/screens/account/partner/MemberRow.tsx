import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Member } from '@/app/api/schemas';
import { Avatar } from '@/app/components/Avatar';
import { RequestSheet } from '@/app/components/RequestSheet';
import { IconButton } from '@/app/components/ui/IconButton';
import { Text } from '@/app/components/ui/Text';
import { useAppState } from '@/app/hooks/useAppState';
import { formatLongDate } from '@/app/text/formatTime';

const ROLE_LABELS = { owner: 'Owner', partner: 'Partner' };

interface MemberRowProps {
  member: Member;
  isRemovable: boolean;
  onRemove(): Promise<void>;
}

export function MemberRow({ member, isRemovable, onRemove }: MemberRowProps): ReactElement {
  const { userId, email, role, joinedAt } = member;
  const isCurrentUser = useAppState((state) => state.account?.userId === userId);
  const [isConfirming, setConfirming] = useState(false);
  return (
    <View className="flex-row items-center gap-3 py-3">
      <Avatar name={email} />
      <View accessible className="flex-1">
        <Text variant="strong">{email}</Text>
        <Text variant="caption" tone="muted">
          {`${ROLE_LABELS[role]} · ${isCurrentUser ? 'you' : `since ${formatLongDate(joinedAt)}`}`}
        </Text>
      </View>
      {isRemovable && (
        <IconButton
          icon="person-remove-outline"
          label={`Remove ${email}`}
          onPress={() => setConfirming(true)}
        />
      )}
      {isConfirming && (
        <RequestSheet
          title="Remove this partner?"
          message={`${email} stops getting new entries, and their report links stop working. What’s already on their phone stays there.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}
