import { useRef, useState } from 'react';

import { type ApiError, toApiError } from '@/services/api/apiError';
import type { AppThunk } from '@/store/types';

import { useAdapters } from './useAdapters';
import { useAppDispatch } from './useRedux';

interface Submission {
  /** Resolves to whether `thunk` succeeded. Does nothing while an earlier one is pending. */
  submit: (thunk: AppThunk<Promise<void>>) => Promise<boolean>;
  isPending: boolean;
  error: ApiError | null;
  clearError: () => void;
}

/** The state of a request that the user starts with a button. */
export function useSubmission(): Submission {
  const dispatch = useAppDispatch();
  const { crashReporter } = useAdapters();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // Two presses can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  async function submit(thunk: AppThunk<Promise<void>>): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await dispatch(thunk);
      return true;
    } catch (thrownError) {
      // An ApiError is a plain object, so an Error is a fault on the phone.
      if (thrownError instanceof Error) crashReporter.recordError(thrownError);
      setError(toApiError(thrownError));
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { submit, isPending, error, clearError: () => setError(null) };
}
