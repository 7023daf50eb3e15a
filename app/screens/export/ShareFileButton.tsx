import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/app/components/ui/Button';
import { FieldError } from '@/app/components/ui/FieldError';
import { useServices } from '@/app/context/RuntimeContext';
import type { ReportRequest } from '@/app/reports/reportFile';

import { FORMAT_LABELS } from './reportLabels';
import { useWriteReport } from './useWriteReport';

export interface ShareButtonProps {
  request: ReportRequest;
  isDisabled: boolean;
}

export function ShareFileButton({ request, isDisabled }: ShareButtonProps): ReactElement {
  const { fileSharing } = useServices();
  const writeReport = useWriteReport();
  const shareReport = useMutation({
    mutationFn: async () => fileSharing.shareFile(await writeReport(request)),
  });
  return (
    <>
      {shareReport.isError && (
        <FieldError message="The report couldn’t be made. Your phone may be low on space." />
      )}
      <Button
        icon="share-outline"
        label={
          shareReport.isPending ? 'Preparing the report' : `Share ${FORMAT_LABELS[request.format]}`
        }
        isBusy={shareReport.isPending}
        isDisabled={isDisabled}
        onPress={shareReport.mutate}
      />
    </>
  );
}
