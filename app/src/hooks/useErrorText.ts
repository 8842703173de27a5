import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionError, describeError } from '../utils/errors';

/** The text of a failure that stays on screen. "You're offline" ends with the next reconnection. */
export function useErrorText(error: unknown, describe = describeError): string | undefined {
  const { t } = useTranslation();
  const [outdatedError, setOutdatedError] = useState<ConnectionError>();
  useEffect(() => {
    if (!(error instanceof ConnectionError)) return;
    return onlineManager.subscribe((isOnline) => setOutdatedError(isOnline ? error : undefined));
  }, [error]);

  if (!error) return undefined;
  return error === outdatedError ? t('common.backOnline') : describe(error);
}
