import { type ReactElement, useState } from 'react';

import { HistoryLoading } from '@/app/components/HistoryLoading';
import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { StackScreen } from '@/app/components/StackScreen';
import { useAppState } from '@/app/hooks/useAppState';
import { useFormLog } from '@/app/hooks/useFormLog';
import { useIsBabyOnServer } from '@/app/hooks/useIsBabyOnServer';
import { useNow } from '@/app/hooks/useNow';
import { type ReportFormat, validateReportRequest } from '@/app/reports/reportFile';
import {
  DEFAULT_RANGE_CHOICE,
  type RangeChoice,
  resolveRangeChoice,
} from '@/app/reports/reportRange';
import { useAppNavigation } from '@/app/screens/routes';

import { DateRangeField } from './DateRangeField';
import { ShareLinkButton } from './links/ShareLinkButton';
import { ReportCard } from './ReportCard';
import { REPORT_ERROR_MESSAGES } from './reportLabels';
import { ShareFileButton } from './ShareFileButton';

const TITLE = 'Export a report';

export function ExportScreen(): ReactElement {
  const log = useFormLog();
  const now = useNow();
  const { navigate } = useAppNavigation();
  const isFullyLoaded = useAppState((state) => state.loadStatus === 'fullyLoaded');
  const canShareLinks = useIsBabyOnServer(log.baby.id);
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_RANGE_CHOICE);
  const [format, setFormat] = useState<ReportFormat>('pdf');

  if (!isFullyLoaded) {
    return (
      <StackScreen title={TITLE}>
        <HistoryLoading />
      </StackScreen>
    );
  }

  const request = { log, format, range: resolveRangeChoice(rangeChoice, log, now) };
  const contents = validateReportRequest(request, now);
  return (
    <StackScreen
      title={TITLE}
      footer={
        <>
          <ShareFileButton request={request} isDisabled={!contents.ok} />
          {canShareLinks && <ShareLinkButton request={request} isDisabled={!contents.ok} />}
        </>
      }
    >
      <ReportCard request={request} contents={contents} onFormatChange={setFormat} />
      <DateRangeField
        choice={rangeChoice}
        range={request.range}
        error={contents.ok ? undefined : REPORT_ERROR_MESSAGES[contents.error]}
        onChange={setRangeChoice}
      />
      {canShareLinks && (
        <ListSection>
          <LinkRow icon="link" label="Shared links" onPress={() => navigate('ReportLinks')} />
        </ListSection>
      )}
    </StackScreen>
  );
}
