import Ionicons from '@expo/vector-icons/Ionicons';
import { Oswald_300Light } from '@expo-google-fonts/oswald/300Light';
import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useDevice } from '@/store/device';
import { loadFanData } from '@/store/fanData';
import { restoreLeague } from '@/store/sync';

const FONTS = {
  Oswald_300Light,
  Oswald_400Regular,
  Oswald_500Medium,
  Oswald_600SemiBold,
  Oswald_700Bold,
  ...Ionicons.font,
};

/** Holds the splash until the first screen can be drawn whole from what the device has. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [restored, setRestored] = useState(false);
  const opened = useDevice(({ openedOn }) => openedOn !== '');
  const ready = opened && restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([loadFanData(), restoreLeague()]).then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return ready;
}
