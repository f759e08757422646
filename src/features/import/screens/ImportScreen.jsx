import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import Screen from '../../../components/Screen.jsx';
import ImportWizard from '../components/ImportWizard.jsx';
import ReadingStep from '../components/ReadingStep.jsx';
import StartStep from '../components/StartStep.jsx';
import { useFilePreview } from '../hooks/useFilePreview.js';

export default function ImportScreen() {
  const filePreview = useFilePreview();
  const { file, preview } = filePreview;

  return (
    <Screen title="Import">
      <FirstSyncGate>
        {!file && <StartStep onChooseFile={filePreview.chooseFile} />}
        {file && !preview && <ReadingStep filePreview={filePreview} />}
        {file && preview && <ImportWizard key={preview.sheet} filePreview={filePreview} />}
      </FirstSyncGate>
    </Screen>
  );
}
