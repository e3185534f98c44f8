import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { loadAsync } from 'expo-font';

export function loadFonts(): Promise<void> {
  return loadAsync({ IBMPlexSans_400Regular, IBMPlexSans_600SemiBold, IBMPlexMono_500Medium });
}
