from datetime import timedelta

# The mock stores sell 30-day periods, so that a session outlives several of them.
PERIOD = timedelta(days=30)


class Customer:
    """A signed-in user who calls the HTTP API."""

    def __init__(self, client, user, headers):
        self.id = user.id
        self.email = user.email
        self._client = client
        self._headers = headers

    def send_request(self, method, path, **options):
        return self._client.request(method, path, headers=self._headers, **options)

    def verify_purchase(self, store, receipt, **extra_fields):
        body = {"store": store, "receipt": receipt, **extra_fields}
        return self.send_request("POST", "/purchases/verify", json=body)

    def choose_prefecture(self, code):
        return self.send_request("PUT", "/prefecture-choice", json={"prefectureCode": code})

    def get_prefecture_choice(self):
        return self.send_request("GET", "/prefecture-choice").json()

    def get_entitlement(self):
        return self.send_request("GET", "/entitlement").json()

    def list_open_stations(self):
        """Return which of the two paid stations the weather route serves."""
        return [station_id for station_id in ("tokyo", "osaka") if self._can_read(station_id)]

    def _can_read(self, station_id):
        query = {"stationId": station_id, "from": "2026-08-01", "to": "2026-08-02"}
        status_code = self.send_request("GET", "/observations", params=query).status_code
        assert status_code in (200, 403)
        return status_code == 200


def format_time(time):
    return f"{time:%Y-%m-%dT%H:%M:%SZ}"
