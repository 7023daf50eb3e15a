import { type ReactElement, useMemo, useState } from 'react';

import { InfoRow, LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { describeSkip } from '@/app/import/describeImport';
import type { ImportPreview } from '@/app/import/previewImport';
import { formatCount } from '@/app/text/formatQuantity';

import { describeOtherActivities, groupSkippedRows, type SkipGroup } from './describePreview';
import { SkippedRowsSheet } from './SkippedRowsSheet';

export function SkippedRowsSection({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { skippedRows, otherActivities } = preview;
  const groups = useMemo(() => groupSkippedRows(skippedRows), [skippedRows]);
  const [openGroup, setOpenGroup] = useState<SkipGroup | null>(null);
  if (groups.length === 0 && otherActivities.length === 0) return null;

  return (
    <>
      <ListSection title="Skipped">
        {groups.map((group) => (
          <LinkRow
            key={group.reason}
            label={describeSkip(group)}
            description={formatCount(group.rows.length, 'row')}
            onPress={() => setOpenGroup(group)}
          />
        ))}
        {otherActivities.length > 0 && (
          <InfoRow
            label="Other activities"
            description={describeOtherActivities(otherActivities)}
          />
        )}
      </ListSection>
      {openGroup && <SkippedRowsSheet group={openGroup} onClose={() => setOpenGroup(null)} />}
    </>
  );
}
