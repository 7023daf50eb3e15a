import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportLink } from '@/app/api/schemas';
import { InfoRow } from '@/app/components/ListRow';
import { Card } from '@/app/components/ui/Card';
import { PillButton } from '@/app/components/ui/PillButton';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useShareText } from '@/app/hooks/useShareText';

import { FORMAT_ICONS } from '../reportLabels';
import { describeLink } from './describeLink';

interface LinkCardProps {
  link: ReportLink;
  babyName: string;
  onRevoke(): void;
}

export function LinkCard({ link, babyName, onRevoke }: LinkCardProps): ReactElement {
  const shareText = useShareText();
  const { title, expiry, message } = describeLink(link, babyName, useClockFormat());
  return (
    <Card className="gap-1 px-4 pb-4 pt-1.5">
      <InfoRow icon={FORMAT_ICONS[link.format]} label={title} description={expiry} />
      <View className="flex-row gap-2.5">
        <PillButton
          icon="share-outline"
          label="Send"
          spokenLabel={`Send ${title}`}
          onPress={() => shareText(message)}
          className="flex-1"
        />
        <PillButton
          icon="close-circle-outline"
          label="Revoke"
          spokenLabel={`Revoke ${title}`}
          onPress={onRevoke}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
