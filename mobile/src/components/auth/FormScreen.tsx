import type { PropsWithChildren, ReactNode } from 'react';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

/** A screen with a back button above one narrow form. */
export function FormScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <Screen header={<Header />}>
      <FormScrollView className="max-w-form p-6">{children}</FormScrollView>
    </Screen>
  );
}
