import OptionSheet from '../../../components/OptionSheet.jsx';
import PickerField from '../../../components/PickerField.jsx';
import { useDisclosure } from '../../../hooks/useDisclosure.js';

export default function SheetField({ sheetNames, value, onChange }) {
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        label="Sheet"
        valueText={value}
        hint={`This file has ${sheetNames.length} sheets. Import them one after the other.`}
        trailingIcon="chevron-down"
        onPress={picker.open}
      />
      <OptionSheet
        isVisible={picker.isVisible}
        title="Sheet"
        options={sheetNames.map((name) => ({ value: name, label: name }))}
        value={value}
        onChange={onChange}
        onClose={picker.close}
      />
    </>
  );
}
