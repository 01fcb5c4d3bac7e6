import { useContext } from 'react';

import { type ShowToast, ToastContext } from '@/contexts/ToastContext';

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}
