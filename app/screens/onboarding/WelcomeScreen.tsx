import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyBackground } from '@/app/components/artwork/SkyBackground';
import { Button } from '@/app/components/ui/Button';
import { PillButton } from '@/app/components/ui/PillButton';
import { Text } from '@/app/components/ui/Text';
import type { ScreenProps } from '@/app/screens/routes';

import { WelcomeScene } from './WelcomeScene';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <SkyBackground />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow items-center justify-center gap-1 px-4 pt-6">
          <Text role="heading" variant="hero" className="text-[56px] leading-[72px]">
            Napling
          </Text>
          <Text tone="muted" className="text-center">
            One tap to log a sleep.{'\n'}A gentle idea of when the next nap is.
          </Text>
        </View>
        <WelcomeScene />
      </ScrollView>
      <View className="bg-cloudBack px-4" style={{ paddingBottom: insets.bottom }}>
        <Button label="Get started" onPress={() => navigation.navigate('BabySetup')} />
        <Button
          variant="secondary"
          label="Join or sign in"
          onPress={() => navigation.navigate('JoinOrSignIn')}
          className="mb-1 mt-2.5 bg-sheet"
        />
        <View className="flex-row flex-wrap justify-center">
          <PillButton
            label="Restore a backup"
            onPress={() => navigation.navigate('Backup')}
            className="bg-transparent"
          />
          <PillButton
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
            className="bg-transparent"
          />
        </View>
      </View>
    </View>
  );
}
