import { type ReactElement, useState } from 'react';

import { Button } from '@/app/components/ui/Button';

import type { ShareButtonProps } from '../ShareFileButton';
import { CreateLinkSheet } from './CreateLinkSheet';

export function ShareLinkButton({ request, isDisabled }: ShareButtonProps): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="link"
        label="Share as a link"
        isDisabled={isDisabled}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <CreateLinkSheet request={request} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
