import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { InfoRow, LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { useServices } from '@/app/context/RuntimeContext';
import { useShowToast } from '@/app/context/ToastContext';

export function IosVoiceTips(): ReactElement {
  const { voice } = useServices();
  const showToast = useShowToast();
  const { mutate: openShortcutsApp } = useMutation({
    mutationFn: () => voice.openShortcutsApp(),
    onError: () => showToast({ message: 'The Shortcuts app isn’t on this iPhone.' }),
  });
  return (
    <ListSection title="More ways to start">
      <InfoRow
        icon="lock-closed"
        label="Works while locked"
        description="The sleep starts when you speak, even with Napling closed."
      />
      <LinkRow
        icon="flash"
        label="Use your own words"
        description="In Shortcuts, add Napling’s Start nap and name it whatever you’d like to say."
        onPress={openShortcutsApp}
      />
    </ListSection>
  );
}

export function AndroidVoiceTips(): ReactElement {
  return (
    <ListSection title="More ways to start">
      <InfoRow
        icon="finger-print"
        label="Without a word"
        description="Touch and hold Napling’s icon, then tap Start nap. Drag it out to keep it on your home screen."
      />
    </ListSection>
  );
}

export function IosWidgetTips(): ReactElement {
  return (
    <ListSection>
      <InfoRow
        icon="grid"
        label="Add to your Home Screen"
        description="Touch and hold an empty spot, tap Edit or +, then search for Napling."
      />
      <InfoRow
        icon="phone-portrait"
        label="Add to your Lock Screen"
        description="Touch and hold it, tap Customise, then the space under the clock."
      />
      <InfoRow
        icon="timer"
        label="A live timer"
        description="It appears by itself on the Lock Screen and in the Dynamic Island during each sleep."
      />
    </ListSection>
  );
}

export function AndroidWidgetTips(): ReactElement {
  const { widget } = useServices();
  const pinRequest = useMutation({ mutationFn: () => widget.requestPin() });
  const isPinUnavailable = pinRequest.isError || pinRequest.data === false;
  return (
    <ListSection>
      {isPinUnavailable ? (
        <InfoRow
          icon="grid"
          label="Add it from your home screen"
          description="Touch and hold an empty spot, tap Widgets, then find Napling."
        />
      ) : (
        <LinkRow
          icon="grid"
          label="Add to your home screen"
          description="You can resize it there."
          onPress={pinRequest.mutate}
        />
      )}
    </ListSection>
  );
}
