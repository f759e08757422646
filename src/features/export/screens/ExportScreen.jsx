import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import FirstSyncGate from '../../../components/FirstSyncGate.jsx';
import IconTile from '../../../components/IconTile.jsx';
import Notice from '../../../components/Notice.jsx';
import RangeFilter from '../../../components/RangeFilter.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import Section from '../../../components/Section.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { describeRange } from '../../../domain/dateRanges.js';
import { listCountedReservations } from '../../../domain/reservationList.js';
import { summarizeRevenue } from '../../../domain/revenue.js';
import { useReservations } from '../../../hooks/useRecords.js';
import { spacing } from '../../../styles/theme.js';
import { useWorkbookExport } from '../hooks/useWorkbookExport.js';
import { EXPORT_COLUMNS } from '../reservationWorkbook.js';

const PRESET_NAMES = ['allDates', 'lastMonth', 'thisYear'];
const COLUMN_LIST = EXPORT_COLUMNS.map((column) => column.header).join(', ');

export default function ExportScreen() {
  const formatter = useFormatter();
  const allReservations = useReservations();
  const [range, setRange] = useState(null);
  const reservations = useMemo(
    () => listCountedReservations(allReservations, range),
    [allReservations, range],
  );
  const { revenueCents } = useMemo(() => summarizeRevenue(reservations), [reservations]);
  const { status, exportWorkbook } = useWorkbookExport(reservations, range);

  const footer = (
    <>
      {status === 'failed' && (
        <Notice message="The file couldn’t be shared. Check that your phone has free space and try again." />
      )}
      <Button
        icon="share-outline"
        label={status === 'exporting' ? 'Preparing your file…' : 'Export to Excel'}
        isLoading={status === 'exporting'}
        onPress={exportWorkbook}
      />
    </>
  );

  return (
    <Screen title="Export">
      <FirstSyncGate>
        <ScrollContent footer={footer}>
          <View style={styles.introduction}>
            <IconTile icon="document-text-outline" size={52} />
            <View style={styles.introductionText}>
              <AppText variant="rowTitle">Your reservations as an Excel file</AppText>
              <AppText variant="caption" color="secondary">
                Send it to your accountant or keep a copy. It works offline too.
              </AppText>
            </View>
          </View>
          <Section title="Check-in dates">
            <RangeFilter range={range} presetNames={PRESET_NAMES} onChange={setRange} />
          </Section>
          <Section title="In the file">
            <RowGroup>
              <Row title="Dates" figure={describeRange(range, formatter)} />
              <Row title="Rows" figure={formatter.formatInteger(reservations.length)} />
              <Row
                title="Revenue"
                subtitle="Confirmed rows only"
                figure={formatter.formatMoney(revenueCents)}
              />
              <Row title="Columns" subtitle={COLUMN_LIST} />
            </RowGroup>
            {reservations.length === 0 && (
              <Notice
                tone="info"
                message="No reservations in this range. The file will have only the column headings."
              />
            )}
          </Section>
        </ScrollContent>
      </FirstSyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1, gap: 2 },
});
