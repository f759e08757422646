import EncodingStep from './EncodingStep.jsx';
import ProgressState from './ProgressState.jsx';
import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import { useBackAction } from '../hooks/useBackAction.js';

const STAGES = ['Sending the file', 'Finding the reservations'];

/** The states between choosing a file and its first preview. */
export default function ReadingStep({ filePreview }) {
  const { file, error, options, uploadRatio, changeOptions, chooseFile, closeFile } = filePreview;
  useBackAction(closeFile);

  if (!error) {
    return (
      <ProgressState
        title="Reading your file"
        message={file.name}
        stages={STAGES}
        stageIndex={uploadRatio < 1 ? 0 : 1}
        uploadRatio={uploadRatio}
      />
    );
  }
  if (error.code === 'invalid_encoding') {
    return (
      <EncodingStep
        hasFailed={options.encoding !== undefined}
        onSubmit={(encoding) => changeOptions({ encoding })}
      />
    );
  }
  const isFileRejected = error instanceof RangeError || error.status === 422;
  return (
    <EmptyState
      icon={isFileRejected ? 'document-text-outline' : 'cloud-offline-outline'}
      tone={isFileRejected ? 'danger' : 'warning'}
      title={isFileRejected ? 'This file can’t be imported' : 'The file wasn’t read'}
      message={error.message}
    >
      {isFileRejected ? (
        <Button label="Choose another file" onPress={chooseFile} />
      ) : (
        <Button label="Try again" onPress={() => changeOptions({})} />
      )}
    </EmptyState>
  );
}
