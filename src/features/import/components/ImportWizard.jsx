import { useState } from 'react';

import ColumnsStep from './ColumnsStep.jsx';
import ReviewStep from './ReviewStep.jsx';
import RunStep from './RunStep.jsx';
import UnitsStep from './UnitsStep.jsx';
import DoubleTapGuard from '../../../components/DoubleTapGuard.jsx';
import { showToast } from '../../../utils/toasts.js';
import { useBackAction } from '../hooks/useBackAction.js';
import { useImportPlan } from '../hooks/useImportPlan.js';
import { useImportRun } from '../hooks/useImportRun.js';

/** The steps from a file's preview to its import. */
export default function ImportWizard({ filePreview }) {
  const { file, preview, closeFile } = filePreview;
  const [step, setStep] = useState('columns');
  const run = useImportRun();
  const hasStarted = run.status !== 'idle';
  const plan = useImportPlan(preview, step !== 'columns' && !hasStarted);
  const hasOtherSheets = preview.sheetNames.length > 1;
  const importName = hasOtherSheets ? `${file.name} (${preview.sheet})` : file.name;

  const backActions = {
    columns: closeFile,
    units: () => setStep('columns'),
    review: () => setStep('units'),
    pending: () => showToast({ message: 'The import is still running.' }),
    error: run.resetImport,
    success: null,
  };
  useBackAction(backActions[hasStarted ? run.status : step]);

  function returnToColumns() {
    setStep('columns');
    run.resetImport();
  }

  function renderStep() {
    if (hasStarted) {
      return (
        <RunStep
          run={run}
          importName={importName}
          restartLabel={hasOtherSheets ? 'Import another sheet' : 'Import another file'}
          onRestart={hasOtherSheets ? returnToColumns : closeFile}
        />
      );
    }
    if (step === 'columns') {
      return (
        <ColumnsStep filePreview={filePreview} plan={plan} onContinue={() => setStep('units')} />
      );
    }
    if (step === 'units') {
      return <UnitsStep preview={preview} plan={plan} onContinue={() => setStep('review')} />;
    }
    return <ReviewStep plan={plan} onImport={() => run.startImport(plan.review, importName)} />;
  }

  return <DoubleTapGuard contentKey={step}>{renderStep()}</DoubleTapGuard>;
}
