import { ComposeMomentScreen } from '@/screens/moments/ComposeMomentScreen';
import { MomentActivityScreen } from '@/screens/moments/MomentActivityScreen';
import { MomentDetailScreen } from '@/screens/moments/MomentDetailScreen';
import { UserMomentsScreen } from '@/screens/moments/UserMomentsScreen';

import { Stack } from './Stack';

export const MOMENT_SCREENS = (
  <>
    <Stack.Screen name="ComposeMoment" component={ComposeMomentScreen} />
    <Stack.Screen name="MomentActivity" component={MomentActivityScreen} />
    <Stack.Screen name="MomentDetail" component={MomentDetailScreen} />
    <Stack.Screen name="UserMoments" component={UserMomentsScreen} getId={({ params }) => params.userId} />
  </>
);
