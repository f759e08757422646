import { useState } from 'react';

import PlatformTile from './PlatformTile.jsx';
import PublishSheet from './PublishSheet.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { PLATFORMS } from '../platforms.js';
import { describePublicationStatus } from '../statusTexts.js';

/** Its rows are disabled while `publishedCalendars` is `null`. */
export default function DestinationList({ unitId, publishedCalendars, fetchTime }) {
  const formatter = useFormatter();
  const [openDestination, setOpenDestination] = useState(null);

  const findCalendar = (destination) =>
    publishedCalendars?.find((calendar) => calendar.destination === destination);

  return (
    <>
      <RowGroup>
        {Object.entries(PLATFORMS).map(([destination, { name }]) => (
          <Row
            key={destination}
            leading={<PlatformTile bookingSource={destination} />}
            title={name}
            subtitle={
              publishedCalendars &&
              describePublicationStatus(findCalendar(destination), fetchTime, formatter)
            }
            disabled={!publishedCalendars}
            onPress={() => setOpenDestination(destination)}
          />
        ))}
      </RowGroup>
      {openDestination !== null && (
        <PublishSheet
          unitId={unitId}
          destination={openDestination}
          url={findCalendar(openDestination)?.url}
          onClose={() => setOpenDestination(null)}
        />
      )}
    </>
  );
}
