import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { describeRequestError } from '@/app/api/describeRequestError';
import type { ReportLink } from '@/app/api/schemas';
import { EmptyState } from '@/app/components/EmptyState';
import { ProgressState } from '@/app/components/ProgressState';
import { Button } from '@/app/components/ui/Button';
import { Text } from '@/app/components/ui/Text';
import { useAppNavigation } from '@/app/screens/routes';

import { LinkCard } from './LinkCard';

interface LinkListProps {
  links: UseQueryResult<ReportLink[]>;
  babyName: string;
  onRevoke(link: ReportLink): void;
}

export function LinkList({ links, babyName, onRevoke }: LinkListProps): ReactElement {
  const { goBack } = useAppNavigation();

  if (links.isPending)
    return <ProgressState title="Finding links" message="This takes a moment." />;
  if (links.isError) {
    return (
      <EmptyState title="The links didn’t load" message={describeRequestError(links.error)}>
        <Button label="Try again" onPress={links.refetch} />
      </EmptyState>
    );
  }
  if (links.data.length === 0) {
    return (
      <EmptyState
        title="No shared links"
        message={`Links to ${babyName}’s reports are listed here for the 7 days that they work.`}
      >
        <Button variant="secondary" label="Back to Export" onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="detail" tone="muted" className="px-1">
        Anyone who has one of these links can open that report of {babyName}’s sleep.
      </Text>
      {links.data.map((link) => (
        <LinkCard key={link.id} link={link} babyName={babyName} onRevoke={() => onRevoke(link)} />
      ))}
    </>
  );
}
