import { useState } from 'react';

import OptionSheet from '../../../components/OptionSheet.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { STATUS_LABELS } from '../../../domain/reservations.js';

const STATUS_OPTIONS = Object.entries(STATUS_LABELS).map(([value, label]) => ({ value, label }));

/** Asks what the file's unknown status labels mean. Rows with an unanswered one are unreadable. */
export default function StatusQuestion({ preview, options, onChange }) {
  const [editedLabel, setEditedLabel] = useState(null);
  const { statusMapping = {} } = options;
  return (
    <Section title="What do these statuses mean?">
      <RowGroup>
        {preview.unknownStatuses.map((label) => (
          <Row
            key={label}
            title={label}
            value={STATUS_LABELS[statusMapping[label]] ?? 'Choose'}
            onPress={() => setEditedLabel(label)}
          />
        ))}
      </RowGroup>
      <OptionSheet
        isVisible={editedLabel !== null}
        title={`“${editedLabel}” means`}
        options={STATUS_OPTIONS}
        value={statusMapping[editedLabel]}
        onChange={(status) =>
          onChange({ statusMapping: { ...statusMapping, [editedLabel]: status } })
        }
        onClose={() => setEditedLabel(null)}
      />
    </Section>
  );
}
