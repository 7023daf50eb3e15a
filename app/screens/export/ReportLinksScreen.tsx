import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getApiErrorCode } from '@/app/api/ApiError';
import type { ReportLink } from '@/app/api/schemas';
import { RequestSheet } from '@/app/components/RequestSheet';
import { StackScreen } from '@/app/components/StackScreen';
import { useFormLog } from '@/app/hooks/useFormLog';
import { useSync } from '@/app/hooks/useSync';

import { LinkList } from './links/LinkList';

export function ReportLinksScreen(): ReactElement {
  const { baby } = useFormLog();
  const { api } = useSync();
  const queryClient = useQueryClient();
  const queryKey = ['reportLinks', baby.id];
  const links = useQuery({ queryKey, queryFn: () => api.listReports(baby.id) });
  const [linkToRevoke, setLinkToRevoke] = useState<ReportLink | null>(null);

  const revokeLink = async ({ id }: ReportLink): Promise<void> => {
    await api.revokeReport(baby.id, id).catch((error: unknown) => {
      // The link has expired since the list loaded, or a partner has revoked it.
      if (getApiErrorCode(error) !== 'notFound') throw error;
    });
    queryClient.setQueryData<ReportLink[]>(queryKey, (current) =>
      current?.filter((link) => link.id !== id),
    );
  };

  return (
    <StackScreen title="Shared links">
      <LinkList links={links} babyName={baby.name} onRevoke={setLinkToRevoke} />
      {linkToRevoke && (
        <RequestSheet
          isDestructive
          title="Revoke this link?"
          message="It stops working for everyone, and the report is deleted from the server. A copy that someone has downloaded stays with them."
          confirmLabel="Revoke link"
          successMessage="Link revoked"
          onConfirm={() => revokeLink(linkToRevoke)}
          onClose={() => setLinkToRevoke(null)}
        />
      )}
    </StackScreen>
  );
}
