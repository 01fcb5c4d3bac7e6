from datetime import date

from minoribi.weather.schemas import StationCatalog
from tests.support.weather import add_station


def test_regions_start_with_hokkaido_and_follow_the_prefecture_codes(client):
    regions = client.get("/stations").json()["regions"]

    assert [region["prefectureCode"] for region in regions] == [1, *range(1, 48)]


def test_empty_database_lists_no_stations(client):
    assert client.get("/stations").json()["stations"] == []


def test_station_has_all_its_fields(client, session):
    add_station(session, "tokyo", 13, name='東"京', first_observation_date=date(2010, 1, 1))

    assert client.get("/stations").json()["stations"] == [
        {
            "id": "tokyo",
            "regionId": "tokyo",
            "prefectureCode": 13,
            "name": '東"京',
            "nameKana": "カンソクジョ",
            "nameEn": "Tokyo",
            "lat": 35.5,
            "lon": 139.5,
            "elevationM": 40,
            "hasSunshine": True,
            "isTrial": False,
            "firstObservationDate": "2010-01-01",
            "lastObservationDate": None,
        }
    ]


def test_catalog_matches_its_schema(client, stations):
    response = client.get("/stations")

    assert (
        StationCatalog.model_validate_json(response.content).model_dump(mode="json")
        == response.json()
    )


def test_catalog_is_gzipped(client):
    assert client.get("/stations").headers["Content-Encoding"] == "gzip"
