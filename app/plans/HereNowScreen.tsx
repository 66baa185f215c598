import { HereNowFlow } from '~/features/hereNow';

import type { StackRouteProps } from '../navigation/routes';

export function HereNowScreen({ navigation }: StackRouteProps<'HereNow'>) {
  return (
    <HereNowFlow
      onCreated={(planId, arrival) =>
        navigation.replace('Editor', { planId, sheetId: 'sun', arrival })
      }
      onCancel={() => navigation.popToTop()}
    />
  );
}
