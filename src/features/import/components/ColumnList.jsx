import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import OptionSheet from '../../../components/OptionSheet.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { FIELD_LABELS, getColumnLabel, PRIMARY_FIELDS } from '../columns.js';

const NO_COLUMN_OPTION = { value: null, label: 'No column' };

export default function ColumnList({ preview, options, onChange }) {
  const [editedField, setEditedField] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const findColumn = (field) => preview.columns.find((column) => column.field === field);
  const fields = Object.keys(FIELD_LABELS).filter(
    (field) => isExpanded || PRIMARY_FIELDS.includes(field) || findColumn(field),
  );
  const columnOptions = preview.columns.map((column) => ({
    value: column.index,
    label: getColumnLabel(column),
    subtitle: column.sampleValue,
  }));

  function assignColumn(columnIndex) {
    // A column holds one field, so an earlier assignment of it ends.
    const entries = Object.entries(options.columnMapping ?? {}).map(([field, index]) => [
      field,
      index === columnIndex ? null : index,
    ]);
    onChange({ columnMapping: { ...Object.fromEntries(entries), [editedField]: columnIndex } });
  }

  return (
    <Section title="Where each detail comes from">
      <RowGroup>
        {fields.map((field) => {
          const column = findColumn(field);
          const columnLabel = column ? getColumnLabel(column) : NO_COLUMN_OPTION.label;
          return (
            <Row
              key={field}
              aria-label={`${FIELD_LABELS[field]}: ${columnLabel}`}
              title={FIELD_LABELS[field]}
              subtitle={column?.sampleValue}
              value={columnLabel}
              onPress={() => setEditedField(field)}
            />
          );
        })}
      </RowGroup>
      {!isExpanded && (
        <Button variant="text" label="Show all details" onPress={() => setIsExpanded(true)} />
      )}
      <OptionSheet
        isVisible={editedField !== null}
        title={`Column for “${FIELD_LABELS[editedField]}”`}
        options={editedField === 'checkIn' ? columnOptions : [NO_COLUMN_OPTION, ...columnOptions]}
        value={findColumn(editedField)?.index ?? null}
        onChange={assignColumn}
        onClose={() => setEditedField(null)}
      />
    </Section>
  );
}
