"""Small clean files, from which the tests derive their variants."""

from datetime import date, timedelta

OBSERVATION_HEADER = "station_id,date,mean_c,max_c,min_c,precip_mm,sunshine_h"
NORMAL_HEADER = "station_id,month_day,mean_c,max_c,min_c,precip_mm,sunshine_h"
STATION_HEADER = (
    "station_id,region_id,prefecture_code,name,name_kana,name_en,lat,lon,elevation_m,"
    "has_sunshine,is_trial"
)
MONTH_DAYS = [f"{date(2001, 1, 1) + timedelta(days=index):%m-%d}" for index in range(365)]
EBINA_LINE = "ebina,kanagawa,14,海老名,エビナ,Ebina,35.45,139.39,20,true,false"
NERIMA_LINE = "nerima,tokyo,13,練馬,ネリマ,Nerima,35.74,139.65,40,false,false"

CLEAN_LINES = {
    "stations": [STATION_HEADER, EBINA_LINE, NERIMA_LINE],
    "observations": [
        OBSERVATION_HEADER,
        "tokyo,2026-01-05,-0.5,4.2,-3.1,0.0,8.4",
        "tokyo,2026-07-01,25.3,29.9,21.6,12.5,",
    ],
    "normals": [NORMAL_HEADER, *(f"tokyo,{day},15.5,20.1,-1.2,4.0,5.5" for day in MONTH_DAYS)],
}


def join_lines(*lines):
    return "".join(f"{line}\n" for line in lines)


def build_observations(*lines):
    return join_lines(OBSERVATION_HEADER, *lines)


def build_long_observations(station_id, day_count):
    days = (date(2026, 1, 1) - timedelta(days=index) for index in range(day_count))
    return build_observations(*(f"{station_id},{day},15.0,20.0,10.0,0.0,5.0" for day in days))
