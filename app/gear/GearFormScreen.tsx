import { GearForm, gearRecordType } from '~/features/gear';
import { useRecord } from '~/hooks/useDatabase';

import type { StackRouteProps } from '../navigation/routes';
import { FootprintPreview } from './FootprintPreview';

export function GearFormScreen({ navigation, route }: StackRouteProps<'GearForm'>) {
  const gearItem = useRecord(gearRecordType, route.params?.gearId);

  return (
    <GearForm
      gearItem={gearItem}
      renderPreview={(template) => <FootprintPreview template={template} />}
      onSaved={() => navigation.goBack()}
    />
  );
}
