import type { FallbackProps } from 'react-error-boundary';
import { DialogProvider } from '../components/dialogs/DialogProvider';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';

/** Replaces the navigators after a render error. The store, and with it the lock, is untouched. */
export function RecoveryRoute({ resetErrorBoundary }: FallbackProps) {
  return (
    <DialogProvider>
      <RecoveryScreen onRetry={resetErrorBoundary} />
    </DialogProvider>
  );
}
