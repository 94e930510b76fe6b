import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Row } from './Row';

interface ConfirmOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const ConfirmationContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirmation(): Confirm {
  const confirm = useContext(ConfirmationContext);
  if (!confirm) {
    throw new Error('useConfirmation requires a ConfirmationHost');
  }
  return confirm;
}

export function ConfirmationHost({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext.Provider value={confirm}>
      {children}
      {request && (
        <Dialog
          icon={request.icon}
          tone={request.isDestructive ? 'danger' : 'primary'}
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}
        >
          <Row minColumnWidth={120}>
            <Button
              isCompact
              variant="outline"
              label={request.cancelLabel ?? t('cancel')}
              onPress={() => resolveRequest(false)}
            />
            <Button
              isCompact
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolveRequest(true)}
            />
          </Row>
        </Dialog>
      )}
    </ConfirmationContext.Provider>
  );
}
