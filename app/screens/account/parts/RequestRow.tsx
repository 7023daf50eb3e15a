import { type ComponentProps, type ReactElement, useState } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { RequestSheet, type RequestSheetProps } from '@/app/components/RequestSheet';

interface RequestRowProps extends Omit<ComponentProps<typeof LinkRow>, 'onPress'> {
  sheet: Omit<RequestSheetProps, 'onClose'>;
}

/** A row that opens a `RequestSheet`. */
export function RequestRow({ sheet, ...rowProps }: RequestRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkRow {...rowProps} onPress={() => setOpen(true)} />
      {isOpen && <RequestSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
