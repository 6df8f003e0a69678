import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import type { AppDispatch } from '../store/store';
import { useToast } from './useToast';

/**
 * Returns a function that runs `change`, which dispatches and so writes. It
 * resolves with the result, or with undefined after telling the carer of a failure.
 */
export function useSave() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(
    async <Result>(
      change: (appDispatch: AppDispatch) => Result | Promise<Result>,
    ): Promise<Result | undefined> => {
      try {
        return await change(dispatch);
      } catch {
        showToast('error', t('common.saveFailed'));
        return undefined;
      }
    },
    [dispatch, showToast, t],
  );
}
