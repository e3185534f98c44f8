import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSettings } from '@/data/settings';
import { queryClient } from '@/data/workspace';
import { LockGate } from '@/features/privacy/lock-gate';
import { WorkspaceGate } from '@/features/privacy/workspace-gate';
import { FirstLaunchScreen } from '@/features/settings/first-launch-screen';
import { useAccessClock } from '@/features/subscription/use-access-clock';
import { ReminderSync } from '@/features/surveillance/reminder-sync';
import { useColors } from '@/ui/theme';
import { UiProvider } from '@/ui/ui-provider';
import { FailureScreen } from './failure-screen';
import { launch } from './launch';
import { StackNavigator } from './navigators';
import { PreviewLine } from './preview-line';

void SplashScreen.preventAutoHideAsync();

function OpenWorkspace() {
  const accepted = useSettings(
    (settings) => settings.disclaimerAcceptedAt !== null && settings.unitSystem !== null,
  );
  useAccessClock();
  return (
    <>
      <PreviewLine />
      <ReminderSync />
      {accepted ? <StackNavigator /> : <FirstLaunchScreen />}
    </>
  );
}

function Launch() {
  const launched = useQuery({ queryKey: ['launch'], queryFn: launch, staleTime: 'static' });
  useEffect(() => {
    if (!launched.isPending) void SplashScreen.hideAsync();
  }, [launched.isPending]);

  if (launched.isPending) return null;
  if (launched.isError) return <FailureScreen retry={launched.refetch} />;
  return (
    <LockGate>
      <UiProvider>
        <WorkspaceGate>
          <OpenWorkspace />
        </WorkspaceGate>
      </UiProvider>
    </LockGate>
  );
}

export function AppRoot() {
  const colors = useColors();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.chrome }}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <Launch />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
