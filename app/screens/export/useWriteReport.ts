import { useServices } from '@/app/context/RuntimeContext';
import { useAmountUnit, useClockFormat } from '@/app/hooks/useFormats';
import { type ReportRequest, writeReportFile } from '@/app/reports/reportFile';
import type { ExportedFile } from '@/app/services/fileSharing';

/** Writes a report with the user's clock format and unit. */
export function useWriteReport(): (request: ReportRequest) => Promise<ExportedFile> {
  const { fileSharing, clock } = useServices();
  const clockFormat = useClockFormat();
  const amountUnit = useAmountUnit();
  return async (request) => {
    // Building a long report blocks the thread, so the caller's busy state gets a frame first.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    return writeReportFile(fileSharing, request, { now: clock.getNow(), clockFormat, amountUnit });
  };
}
