import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { Invite } from '@/app/api/schemas';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { useClockFormat } from '@/app/hooks/useFormats';
import { formatTime } from '@/app/text/formatTime';

import { formatJoinCode } from '../codes';

interface InviteCardProps {
  invite: Invite;
  babyName: string;
}

export function InviteCard({
  invite: { code, expiresAt },
  babyName,
}: InviteCardProps): ReactElement {
  const expiryText = `${format(expiresAt, 'EEEE')} at ${formatTime(expiresAt, useClockFormat())}`;
  return (
    <Card className="items-center gap-2 px-4 py-6">
      <Text variant="label" tone="muted">
        Invite code
      </Text>
      <Text
        selectable
        aria-label={[...code].join(' ')}
        variant="hero"
        tone="accentText"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatJoinCode(code)}
      </Text>
      <Text variant="strong" className="text-center">{`Works once, until ${expiryText}`}</Text>
      <Text variant="detail" tone="muted" className="text-center">
        Your partner enters it under “Join or sign in”, and can then see and edit {babyName}’s whole
        log.
      </Text>
    </Card>
  );
}
