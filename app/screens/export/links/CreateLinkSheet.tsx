import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeRequestError } from '@/app/api/describeRequestError';
import { InfoRow } from '@/app/components/ListRow';
import { Button } from '@/app/components/ui/Button';
import { FieldError } from '@/app/components/ui/FieldError';
import { Sheet } from '@/app/components/ui/Sheet';
import type { ReportRequest } from '@/app/reports/reportFile';
import { formatDayRangeWithYear } from '@/app/text/formatSummary';

import { CreatedLink } from './CreatedLink';
import { useCreateLink } from './useCreateLink';

function LinkTerms({ request: { log, range, format } }: { request: ReportRequest }): ReactElement {
  const contents =
    format === 'pdf' ? 'name, birth details, sleeps and feeds' : 'sleep times and ratings';
  return (
    <View>
      <InfoRow
        icon="people"
        label="Anyone with the link can open it"
        description={`They need no account, and see ${log.baby.name}’s ${contents} for ${formatDayRangeWithYear(range)}.`}
      />
      <InfoRow
        icon="time"
        label="It works for 7 days"
        description="Then the report is deleted from Napling’s server. Later entries are never added to it."
      />
      <InfoRow
        icon="lock-closed"
        label="You can revoke it sooner"
        description="It’s listed under Shared links. A copy that someone has downloaded stays with them."
      />
    </View>
  );
}

interface CreateLinkSheetProps {
  request: ReportRequest;
  onClose(): void;
}

/** Says who can open a link, uploads the report on confirmation, then shows the link. */
export function CreateLinkSheet({ request, onClose }: CreateLinkSheetProps): ReactElement {
  const { baby } = request.log;
  const createLink = useCreateLink(request);

  if (createLink.data) {
    return (
      <Sheet title="Your link is ready" onClose={onClose}>
        <CreatedLink link={createLink.data} babyName={baby.name} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Share as a link" onClose={onClose}>
      <LinkTerms request={request} />
      {createLink.isError && <FieldError message={describeRequestError(createLink.error)} />}
      <View className="gap-2.5">
        <Button
          label={createLink.isPending ? 'Uploading the report' : 'Create link'}
          isBusy={createLink.isPending}
          onPress={createLink.mutate}
        />
        <Button variant="secondary" label="Cancel" onPress={onClose} />
      </View>
    </Sheet>
  );
}
