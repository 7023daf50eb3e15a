import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SwitchRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { Notice } from '@/app/components/Notice';
import { PillButton } from '@/app/components/ui/PillButton';
import { useRuntime } from '@/app/context/RuntimeContext';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';

import { LeadTimeRow } from './LeadTimeRow';

export function RemindersSection(): ReactElement {
  const { handsFree, services } = useRuntime();
  const { updateSettings } = useActions();
  const save = useSave();
  const permission = useStore(handsFree.notificationAccess, (access) => access.permission);
  const isExact = useStore(handsFree.notificationAccess, (access) => access.isExact);
  // The setting is the parent's choice. It outlasts a refusal, so that allowing notifications in
  // the system's settings is all that is left to do.
  const notifyEnabled = useAppState((state) => state.settings.notifyEnabled);
  const isOn = notifyEnabled && permission === 'granted';

  const setReminders = (isEnabled: boolean): Promise<void> =>
    save(async () => {
      if (isEnabled) await handsFree.requestNotificationPermission();
      await updateSettings({ notifyEnabled: isEnabled });
    });

  return (
    <View className="gap-2">
      <ListSection title="Nap reminders">
        <SwitchRow
          icon="notifications"
          label="Remind me"
          description="When a nap or bedtime is near"
          isOn={isOn}
          onChange={setReminders}
        />
        {isOn && <LeadTimeRow />}
      </ListSection>
      {notifyEnabled && permission === 'denied' && (
        <Notice
          icon="notifications-off-outline"
          title="Notifications are off for Napling"
          message="Reminders start once they’re allowed in your phone’s settings."
        >
          <PillButton
            label="Open phone settings"
            onPress={() => services.notifier.openSystemSettings()}
          />
        </Notice>
      )}
      {isOn && !isExact && (
        <Notice
          icon="alarm-outline"
          title="Reminders can arrive late"
          message="Android sends them on the minute once “Alarms & reminders” is allowed."
        >
          <PillButton
            label="Allow exact times"
            onPress={() => services.notifier.openExactAlarmSettings()}
          />
        </Notice>
      )}
    </View>
  );
}
