import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

/** A titled screen of scrolling cards. */
export function SettingsScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Screen background="grouped" header={<Header title={title} />}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow pb-6 pt-1">
        {children}
      </ScrollView>
    </Screen>
  );
}
