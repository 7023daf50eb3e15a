import { type ReactElement, useState } from 'react';

import { LinkRow } from '@/app/components/ListRow';

import { DeleteAllDataSheet } from './DeleteAllDataSheet';

export function DeleteAllDataRow(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow icon="trash" label="Delete all data" tone="danger" onPress={() => setOpen(true)} />
      {isOpen && <DeleteAllDataSheet onClose={() => setOpen(false)} />}
    </>
  );
}
