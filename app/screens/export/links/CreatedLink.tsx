import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportLink } from '@/app/api/schemas';
import { InfoRow } from '@/app/components/ListRow';
import { Button } from '@/app/components/ui/Button';
import { Text } from '@/app/components/ui/Text';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useShareText } from '@/app/hooks/useShareText';

import { FORMAT_ICONS } from '../reportLabels';
import { describeLink } from './describeLink';

interface CreatedLinkProps {
  link: ReportLink;
  babyName: string;
  onDone(): void;
}

export function CreatedLink({ link, babyName, onDone }: CreatedLinkProps): ReactElement {
  const shareText = useShareText();
  const { title, expiry, message } = describeLink(link, babyName, useClockFormat());
  return (
    <>
      <View className="rounded-card bg-inset px-4 pt-1">
        <InfoRow icon={FORMAT_ICONS[link.format]} label={title} description={expiry} />
        <View className="border-t border-divider py-3">
          <Text selectable variant="detail" tone="accentText">
            {link.url}
          </Text>
        </View>
      </View>
      <View className="gap-2.5">
        <Button icon="share-outline" label="Send link" onPress={() => shareText(message)} />
        <Button variant="secondary" label="Done" onPress={onDone} />
      </View>
    </>
  );
}
