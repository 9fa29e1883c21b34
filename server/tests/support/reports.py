import csv
import io


async def download_csv(client, path, **params):
    response = await client.get(path, params=params)
    assert response.status_code == 200, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def download_expert_csv(client, **params):
    return await download_csv(client, "/reports", format="csv", **params)


async def download_ledger_csv(client, **params):
    return await download_csv(client, "/reports/ledger", **params)


def build_date_range(from_date, to_date):
    return {"from": str(from_date), "to": str(to_date)}
