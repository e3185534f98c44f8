export { StackNavigator as default } from '@/features/shell/navigators';
export { FailureScreen as ErrorBoundary } from '@/features/shell/failure-screen';

/** Each tab's first screen, which also lies beneath a screen that a link opens. */
export const unstable_settings = {
  patients: { anchor: 'patients/index' },
  calculators: { anchor: 'calculators/index' },
  surveillance: { anchor: 'surveillance/index' },
  protocols: { anchor: 'protocols/index' },
  settings: { anchor: 'settings/index' },
};
