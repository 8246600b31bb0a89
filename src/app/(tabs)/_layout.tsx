import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, TABS } from '@/components/navigation/TabBar';
import { AddedTrackerSnackbar } from '@/components/tracker/AddedTrackerSnackbar';

export default function TabsLayout(): ReactNode {
  return (
    <>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <AddedTrackerSnackbar />
    </>
  );
}
