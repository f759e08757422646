from collections import defaultdict

import pytest

from imports.parsing.cells import list_words, normalize_label
from imports.parsing.fields import Field, Marker
from imports.parsing.synonyms import LANGUAGES, MONTH_NUMBERS
from imports.tests.files import list_values, preview_file, preview_row
from reservations.models import BookingSource, ReservationStatus


def list_fields(preview):
    return [column["field"] for column in preview["columns"]]


@pytest.mark.parametrize(
    "header",
    [
        "Room no.;Customer;Arrival date;Date of departure;Number of adults;Total in EUR;Status",
        "Ferienwohnung;Name des Gastes;Anreise;Abreise;Anzahl der Erwachsenen;Einkünfte;Status",
        "Chambre;Locataire;Date d’arrivée;Date de départ;Nb adultes;Montant (€);Statut",
        "Anuncio;Nombre del cliente (o clientes);Entrada;Salida;N.º de adultos;Ganancias;Estado",
        "Annuncio;Nome dell’ospite;Data di arrivo;Partenza;N. di adulti;Importo;Stato",
        "Anúncio;Hóspede;Data de início;Data de término;Nº de adultos;Valor;Situação",
        "Kamer;Naam gast;Aankomst;Vertrekdatum;Aantal volwassenen;Totaal;Status",
        "ODA NO;MİSAFİR ADI;GİRİŞ TARİHİ;ÇIKIŞ TARİHİ;YETİŞKİN SAYISI;TUTAR (TL);DURUM",
    ],
)
def test_headers_are_recognized_in_each_language(header):
    assert list_fields(preview_file(header)) == [
        "unitName",
        "guestName",
        "checkIn",
        "checkOut",
        "adults",
        "total",
        "status",
    ]


@pytest.mark.parametrize(
    ("table_name", "allowed_values"),
    [
        ("columns", {*Field, *Marker}),
        ("statuses", set(ReservationStatus.values)),
        ("booking_sources", set(BookingSource.values)),
    ],
)
def test_each_synonym_has_one_valid_meaning(table_name, allowed_values):
    values_by_key = defaultdict(set)
    for language in LANGUAGES:
        assert language[table_name].keys() <= allowed_values
        for value, labels in language[table_name].items():
            for label in labels:
                values_by_key[normalize_label(label)].add(value)

    assert {key: values for key, values in values_by_key.items() if len(values) > 1} == {}


def test_each_month_name_has_one_meaning():
    for language in LANGUAGES:
        months = language["words"]["months"]
        numbers = [{MONTH_NUMBERS[word] for word in list_words(names)} for names in months]
        assert numbers == [{number} for number in range(1, 13)]


def test_better_ranked_synonym_wins():
    row = preview_row({"Price": "80", "Total": "240", "Room type": "Double", "Room": "Rose"})

    assert (row["total"], row["unitName"]) == ("240.00", "Rose")


def test_zimmer_is_the_unit_in_an_owners_sheet():
    assert preview_row({"Zimmer": "2"})["unitName"] == "2"


def test_zimmer_is_the_room_count_in_a_booking_com_export():
    row = preview_row({"Buchungsnummer": "1", "Gebucht von": "Weiß, Jürgen", "Zimmer": "2"})

    assert (row["unitName"], row["roomCount"]) == (None, 2)


def test_date_columns_with_unknown_headers_are_found_by_content():
    preview = preview_file("Gość,Przyjazd,Wyjazd\nMarta,2031-06-10,2031-06-13")

    assert preview["columns"] == [
        {"index": 0, "header": "Gość", "sampleValue": "Marta", "field": None},
        {"index": 1, "header": "Przyjazd", "sampleValue": "2031-06-10", "field": "checkIn"},
        {"index": 2, "header": "Wyjazd", "sampleValue": "2031-06-13", "field": "checkOut"},
    ]


def test_file_without_header_keeps_its_first_row():
    preview = preview_file("Villa,Guest,2031-06-10,2031-06-13\nLoft,Ken,2031-06-13,2031-06-15")

    assert list_values(preview, "checkIn") == ["2031-06-10", "2031-06-13"]


def test_mapping_moves_a_column_to_another_field():
    row = preview_row({"Price": "80"}, column_mapping={"nightlyFee": 2})

    assert (row["nightlyFee"], row["total"]) == ("80.00", "240.00")


def test_mapping_to_null_ignores_a_column():
    row = preview_row({"Notes": "Private"}, column_mapping={"description": None})

    assert row["description"] is None
