import { StackScreen } from '~/components/ui';
import { GearImport } from '~/features/gear';
import { useTranslation } from '~/hooks/useTranslation';

import type { StackRouteProps } from '../navigation/routes';

export function GearImportScreen({ navigation }: StackRouteProps<'GearImport'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('gearImport.title')}>
      <GearImport onDone={() => navigation.goBack()} />
    </StackScreen>
  );
}
