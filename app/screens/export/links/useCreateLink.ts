import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { ReportLink } from '@/app/api/schemas';
import { useServices } from '@/app/context/RuntimeContext';
import { useSync } from '@/app/hooks/useSync';
import type { ReportRequest } from '@/app/reports/reportFile';

import { useWriteReport } from '../useWriteReport';

/** Uploads the report. A link that arrives after the caller has unmounted was cancelled, and is revoked. */
export function useCreateLink(request: ReportRequest): UseMutationResult<ReportLink, Error, void> {
  const { fileSharing } = useServices();
  const { api } = useSync();
  const writeReport = useWriteReport();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    async mutationFn() {
      const babyId = request.log.baby.id;
      const bytes = await fileSharing.readBytes(await writeReport(request));
      const link = await api.uploadReport(babyId, request.format, bytes);
      if (!isMounted.current) await api.revokeReport(babyId, link.id);
      return link;
    },
  });
}
