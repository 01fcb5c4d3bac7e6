"""A station's expected weather for each day of the year. The constants are only plausible."""

import math
from typing import NamedTuple

from dev.demo.stations import DemoStation

REFERENCE_LATITUDE = 35.4
LAPSE_RATE_C_PER_M = 0.0055
# Sunshine falls from its maximum under a clear sky to 0 along a curve with this exponent.
SUNSHINE_EXPONENT = 0.7
# Regions that face the Sea of Japan have their wet season in winter.
SNOWY_REGION_IDS = {
    "hokkaido-central-south",
    "aomori",
    "akita",
    "yamagata",
    "niigata",
    "toyama",
    "ishikawa",
    "fukui",
    "tottori",
    "shimane",
}


class DayClimate(NamedTuple):
    mean_c: float
    # Scales temperature anomalies, which are smaller on subtropical islands.
    variability: float
    diurnal_range_c: float
    wet_probability: float
    wet_day_precip_mm: float
    clear_sky_sunshine_h: float
    # The cloudiness (0 to 1) from which a day has no sunshine.
    overcast_cloudiness: float

    @property
    def precip_mm(self) -> float:
        return self.wet_probability * self.wet_day_precip_mm

    @property
    def sunshine_h(self) -> float:
        return self.clear_sky_sunshine_h * self.overcast_cloudiness / (1 + SUNSHINE_EXPONENT)


def build_climate(station: DemoStation) -> list[DayClimate]:
    """Return 366 entries, indexed by the zero-based day of the year."""
    latitude_offset = station.lat - REFERENCE_LATITUDE
    annual_mean_c = 16.1 - 0.86 * latitude_offset - 0.008 * latitude_offset**2
    annual_mean_c -= LAPSE_RATE_C_PER_M * station.elevation_m
    amplitude_c = 10.5 + 0.38 * latitude_offset - 0.014 * latitude_offset**2
    amplitude_c += station.elevation_m / 800
    variability = min(amplitude_c / 10.5, 1.1)
    diurnal_range_c = 7.4 * variability + min(station.elevation_m / 150, 3)
    winter_wetness = 0.35 if station.region_id in SNOWY_REGION_IDS else -0.14

    climate = []
    for day_index in range(366):
        summer_phase = _compute_annual_wave(day_index, peak_day_index=209)
        # A half-year wave moves the warmest week into August and the coldest into January.
        late_summer_phase = _compute_annual_wave(2 * day_index, peak_day_index=2 * 235)
        wet_probability = (
            0.3
            + winter_wetness * max(-summer_phase, 0)
            + 0.16 * _compute_season_weight(day_index, peak_day_index=178)
            + 0.12 * _compute_season_weight(day_index, peak_day_index=266)
        )
        solstice_phase = _compute_annual_wave(day_index, peak_day_index=171)
        day_length_h = 12.1 + station.lat / 14.5 * solstice_phase
        climate.append(
            DayClimate(
                mean_c=annual_mean_c + amplitude_c * summer_phase + 0.6 * late_summer_phase,
                variability=variability,
                diurnal_range_c=diurnal_range_c - 0.5 * summer_phase,
                wet_probability=wet_probability,
                wet_day_precip_mm=13 + 3.5 * summer_phase - 0.5 * latitude_offset,
                clear_sky_sunshine_h=0.94 * day_length_h,
                overcast_cloudiness=1.08 - 0.9 * wet_probability,
            )
        )
    return climate


def _compute_annual_wave(day_index: int, peak_day_index: int) -> float:
    return math.cos(math.tau * (day_index - peak_day_index) / 365)


def _compute_season_weight(day_index: int, peak_day_index: int) -> float:
    return math.exp(-(((day_index - peak_day_index) / 20) ** 2))
