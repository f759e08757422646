import { useNavigation } from '@react-navigation/native';

import ProgressState from './ProgressState.jsx';
import UndoImportButton from './UndoImportButton.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { useIsConnected } from '../../../hooks/useIsConnected.js';

const STAGES = ['Sending the rows', 'Saving reservations', 'Updating your timeline'];
const REJECTION_STATUSES = [409, 422];

function Failure({ run }) {
  const isRejected = REJECTION_STATUSES.includes(run.error.status);
  return (
    <EmptyState
      icon={isRejected ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="warning"
      title={isRejected ? 'Nothing was imported' : 'The import didn’t finish'}
      message={run.error.message}
    >
      {!isRejected && <Button label="Try again" onPress={run.retryImport} />}
      <Button
        variant={isRejected ? 'primary' : 'text'}
        label="Back to the review"
        onPress={run.resetImport}
      />
    </EmptyState>
  );
}

/** The progress and then the outcome of `run`, a result of `useImportRun`. */
export default function RunStep({ run, importName, restartLabel, onRestart }) {
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const { formatCount } = useFormatter();

  if (run.status === 'pending') {
    return (
      <ProgressState title="Importing" message={importName} stages={STAGES} {...run.progress} />
    );
  }
  if (run.status === 'error') {
    return <Failure run={run} />;
  }
  const { reservationCount, duplicateCount } = run.batch;
  const duplicateMessage = `${formatCount(duplicateCount, 'other was', 'others were')} already in Stayline.`;
  const syncMessage = isConnected
    ? 'Your timeline, revenue and occupancy are up to date.'
    : 'Your timeline updates as soon as you’re back online.';
  return (
    <EmptyState
      icon="checkmark-done"
      title={`${formatCount(reservationCount, 'reservation')} imported`}
      message={[duplicateCount > 0 && duplicateMessage, syncMessage].filter(Boolean).join(' ')}
    >
      <Button
        label="Open the timeline"
        onPress={() => navigation.popTo('Tabs', { screen: 'Timeline' })}
      />
      <Button variant="outline" label={restartLabel} onPress={onRestart} />
      <UndoImportButton
        variant="dangerText"
        label="Undo import"
        batch={run.batch}
        onUndone={run.resetImport}
      />
    </EmptyState>
  );
}
