import { useState, type ReactNode } from 'react';

import { ConfirmContext, type ConfirmOptions } from '~/hooks/useConfirm';
import { useTranslation } from '~/hooks/useTranslation';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  function confirm(options: ConfirmOptions) {
    return new Promise<boolean>((resolve) => setRequest({ ...options, resolve }));
  }

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onClose={() => settleRequest(false)}
          hasCancelButton
          footer={
            <>
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="outline"
                className="flex-1 px-3"
                onPress={() => settleRequest(false)}
              />
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'destructive' : 'primary'}
                className="flex-1 px-3"
                onPress={() => settleRequest(true)}
              />
            </>
          }
        >
          {request.message ? <Text color="mutedForeground">{request.message}</Text> : null}
        </Dialog>
      )}
    </ConfirmContext>
  );
}
