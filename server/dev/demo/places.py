"""Reads the demo stations from places.txt."""

from dataclasses import dataclass
from pathlib import Path

DEMO_ID_PREFIX = "demo-"
TRIAL_STATION_ID = "demo-yokohama"

PLACES_PATH = Path(__file__).with_name("places.txt")
LONG_RECORD_REGION_IDS = {"kanagawa", "tokyo", "osaka"}
# Every eighth place of a region has no sunshine recorder; in Kanagawa that is Hakone.
NO_SUNSHINE_INTERVAL = 8


@dataclass(frozen=True)
class Place:
    station_id: str
    region_id: str
    prefecture_code: int
    name: str
    name_kana: str
    name_en: str
    lat: float
    lon: float
    elevation_m: float
    has_sunshine: bool
    has_long_record: bool


def load_places() -> list[Place]:
    places: dict[str, Place] = {}
    # The first block is the file's format description.
    for section in PLACES_PATH.read_text(encoding="utf-8").split("\n\n")[1:]:
        heading, *lines = section.splitlines()
        region_id, prefecture_code = heading.strip("[]").split()
        for position, line in enumerate(lines, start=1):
            name, name_kana, romaji, lat, lon, elevation_m = line.split()
            station_id = DEMO_ID_PREFIX + romaji.lower().replace("_", "-")
            if station_id in places:
                station_id = f"{station_id}-{region_id}"
            places[station_id] = Place(
                station_id=station_id,
                region_id=region_id,
                prefecture_code=int(prefecture_code),
                name=name,
                name_kana=name_kana,
                name_en=romaji.replace("_", " "),
                lat=float(lat),
                lon=float(lon),
                elevation_m=float(elevation_m),
                has_sunshine=position % NO_SUNSHINE_INTERVAL != 0,
                has_long_record=position == 1 or region_id in LONG_RECORD_REGION_IDS,
            )
    return list(places.values())
