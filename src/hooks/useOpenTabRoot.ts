import { router, useNavigation, useSegments } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/**
 * Returns a function that closes the current screen, if it was pushed, and shows the existing list
 * of `tab`. `router.navigate` would push a second list, and `router.dismissTo` cannot change tab.
 */
export function useOpenTabRoot(tab: 'teams' | 'updates'): () => void {
  const navigation = useNavigation();
  const segments: string[] = useSegments();
  const group = `(${tab})`;

  return () => {
    if (segments.includes(group)) {
      router.dismissTo(`/${tab}`);
      return;
    }
    const stackIndex = navigation.getState()?.index ?? 0;
    if (stackIndex > 0) navigation.goBack();
    navigation.dispatch(CommonActions.navigate(group, { screen: tab, pop: true }));
  };
}
