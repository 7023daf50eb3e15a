import type { ReactElement } from 'react';

import { Notice } from './Notice';

export function TravelNotice(): ReactElement {
  return (
    <Notice
      icon="airplane-outline"
      message="Logged in another time zone. Times show as they were there."
    />
  );
}
