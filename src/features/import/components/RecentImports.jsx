import { useQuery } from '@tanstack/react-query';

import UndoImportButton from './UndoImportButton.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { fromLocalInstant } from '../../../domain/dates.js';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { fetchRecentImports } from '../../../services/api/importApi.js';

function describeBatch(batch, { formatCount, formatDate }) {
  const date = formatDate(fromLocalInstant(new Date(batch.createdAt)));
  return `${formatCount(batch.reservationCount, 'reservation')} · ${date}`;
}

export default function RecentImports() {
  const apiClient = useApiClient();
  const formatter = useFormatter();
  const query = useQuery({
    queryKey: ['imports'],
    queryFn: ({ signal }) => fetchRecentImports(apiClient, signal),
    retry: false,
  });
  const reloadBatches = () => query.refetch();

  if (!query.isError && !query.data?.length) {
    return null;
  }
  return (
    <Section title="Recent imports">
      <RowGroup>
        {query.isError ? (
          <Row
            title="Couldn’t be loaded"
            trailing={
              <Button isCompact variant="outline" label="Try again" onPress={reloadBatches} />
            }
          />
        ) : (
          query.data.map((batch) => (
            <Row
              key={batch.id}
              title={batch.fileName}
              subtitle={describeBatch(batch, formatter)}
              trailing={
                <UndoImportButton
                  isCompact
                  variant="outline"
                  label="Undo"
                  aria-label={`Undo import of ${batch.fileName}`}
                  batch={batch}
                  onUndone={reloadBatches}
                />
              }
            />
          ))
        )}
      </RowGroup>
    </Section>
  );
}
