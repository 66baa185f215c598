import { StackScreen } from '~/components/ui';
import { GearForm, gearRecordType } from '~/features/gear';
import { useRecord } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackRouteProps } from '../navigation/routes';
import { FootprintPreview } from './FootprintPreview';

export function GearFormScreen({ navigation, route }: StackRouteProps<'GearForm'>) {
  const { t } = useTranslation();
  const gearItem = useRecord(gearRecordType, route.params?.gearId);

  return (
    <StackScreen title={t(gearItem ? 'gear.form.editTitle' : 'gear.form.newTitle')}>
      <GearForm
        gearItem={gearItem}
        renderPreview={(template) => <FootprintPreview template={template} />}
        onSaved={() => navigation.goBack()}
      />
    </StackScreen>
  );
}
