"""Reads the demo stations from stations.txt."""

from dataclasses import dataclass
from pathlib import Path

DEMO_ID_PREFIX = "demo-"
TRIAL_STATION_ID = "demo-yokohama"

STATIONS_PATH = Path(__file__).with_name("stations.txt")
LONG_RECORD_REGION_IDS = {"kanagawa", "tokyo", "osaka"}
# Every eighth station of a region has no sunshine recorder; in Kanagawa that is Hakone.
NO_SUNSHINE_INTERVAL = 8


@dataclass(frozen=True)
class DemoStation:
    id: str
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


def load_demo_stations() -> list[DemoStation]:
    stations: dict[str, DemoStation] = {}
    # The first block is the file's format description.
    for section in STATIONS_PATH.read_text(encoding="utf-8").split("\n\n")[1:]:
        heading, *lines = section.splitlines()
        region_id, prefecture_code = heading.strip("[]").split()
        for station_number, line in enumerate(lines, start=1):
            name, name_kana, romaji, lat, lon, elevation_m = line.split()
            station_id = DEMO_ID_PREFIX + romaji.lower().replace("_", "-")
            if station_id in stations:
                station_id = f"{station_id}-{region_id}"
            stations[station_id] = DemoStation(
                id=station_id,
                region_id=region_id,
                prefecture_code=int(prefecture_code),
                name=name,
                name_kana=name_kana,
                name_en=romaji.replace("_", " "),
                lat=float(lat),
                lon=float(lon),
                elevation_m=float(elevation_m),
                has_sunshine=station_number % NO_SUNSHINE_INTERVAL != 0,
                has_long_record=station_number == 1 or region_id in LONG_RECORD_REGION_IDS,
            )
    return list(stations.values())
