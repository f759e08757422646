import { useDeferredValue } from 'react';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import UnitSwatch from '../../../components/UnitSwatch.jsx';
import { useFormatter, useToday } from '../../../contexts/LocaleContext.jsx';
import { listFreeUnits, listNearbyOffers } from '../../../domain/availability.js';
import { countNights } from '../../../domain/dates.js';
import { MAX_NIGHT_COUNT } from '../../../domain/limits.js';
import { useReservationsByUnitId, useUnits } from '../../../hooks/useRecords.js';

const VISIBLE_ROW_COUNT = 6;

function FreeUnitRow({ unit, nightCount, onBook }) {
  const { formatMoney } = useFormatter();
  const feeCents = unit.defaultNightlyFeeCents;
  return (
    <Row
      leading={<UnitSwatch color={unit.color} />}
      title={unit.name}
      subtitle={feeCents !== null && `${formatMoney(feeCents)} a night`}
      figure={feeCents !== null && formatMoney(feeCents * nightCount)}
      trailing={
        <Button
          isCompact
          variant="tinted"
          label="Book"
          aria-label={`Book ${unit.name}`}
          onPress={onBook}
        />
      }
    />
  );
}

function NearbyOfferRow({ offer: { unit, checkIn, checkOut, dayOffset }, onBook }) {
  const { formatCount, formatDateRange } = useFormatter();
  const shift = `${formatCount(Math.abs(dayOffset), 'day')} ${dayOffset < 0 ? 'earlier' : 'later'}`;
  return (
    <Row
      leading={<UnitSwatch color={unit.color} />}
      title={unit.name}
      subtitle={`${formatDateRange(checkIn, checkOut)} · ${shift}`}
      onPress={onBook}
    />
  );
}

/** Calls `onBook({ unit, checkIn, checkOut })`. A `guestCount` of 0 matches every unit. */
export default function AvailabilityResults({ checkIn, checkOut, guestCount, onBook }) {
  const today = useToday();
  const units = useUnits();
  const reservationsByUnitId = useReservationsByUnitId();
  const { formatCount } = useFormatter();
  // The rows that fit in the sheet paint first, and the rest follow in a background render.
  const rowLimit = useDeferredValue(Infinity, VISIBLE_ROW_COUNT);

  const nightCount = countNights(checkIn, checkOut);
  if (nightCount > MAX_NIGHT_COUNT) {
    return <Notice message={`A reservation can last up to ${MAX_NIGHT_COUNT} nights.`} />;
  }

  const query = { units, reservationsByUnitId, checkIn, checkOut, guestCount };
  const freeUnits = listFreeUnits(query);
  const nearbyOffers = listNearbyOffers({ ...query, today }).slice(
    0,
    Math.max(0, rowLimit - freeUnits.length),
  );
  const party = guestCount > 0 ? ` for ${formatCount(guestCount, 'guest')}` : '';

  return (
    <>
      {freeUnits.length === 0 ? (
        <Notice isAlert tone="warning" message={`Nothing is free${party} on these dates.`} />
      ) : (
        <Section
          title={`${formatCount(freeUnits.length, 'unit')} free for ${formatCount(nightCount, 'night')}`}
        >
          <RowGroup>
            {freeUnits.slice(0, rowLimit).map((unit) => (
              <FreeUnitRow
                key={unit.id}
                unit={unit}
                nightCount={nightCount}
                onBook={() => onBook({ unit, checkIn, checkOut })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {nearbyOffers.length > 0 && (
        <Section title="Free on nearby dates">
          <RowGroup>
            {nearbyOffers.map((offer) => (
              <NearbyOfferRow key={offer.unit.id} offer={offer} onBook={() => onBook(offer)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
