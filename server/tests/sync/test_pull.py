from tests.support.api import pull_page, pull_pages, push_operations, save_records
from tests.support.builders import build_entry, build_operation, build_source, build_upsert


async def test_a_new_account_has_nothing_to_pull(client):
    page = await pull_page(client)

    assert (page["sources"], page["entries"], page["hasMore"]) == ([], [], False)


async def test_pages_deliver_each_entry_and_deletion_once(client):
    source = build_source()
    entries = [build_entry(source) for _ in range(7)]
    await save_records(client, source, *entries)
    await push_operations(client, build_operation("deleteEntry", entryId=entries[0]["id"]))

    pages = await pull_pages(client, limit=2)

    pulled_ids = [entry["id"] for page in pages for entry in page["entries"]]
    assert sorted(pulled_ids) == sorted(entry["id"] for entry in entries[1:])
    assert [page["deletedEntryIds"] for page in pages] == [[], [], [], [entries[0]["id"]]]


async def test_an_entry_never_arrives_before_its_source(client):
    source = build_source()
    await save_records(client, source, build_entry(source))
    await save_records(client, source | {"name": "Renamed"})

    page = await pull_page(client, limit=1)

    assert len(page["entries"]) == 1
    assert [source["name"] for source in page["sources"]] == ["Renamed"]


async def test_an_old_edit_that_is_uploaded_late_is_above_the_cursor(client):
    source = build_source()
    await save_records(client, source)
    cursor = (await pull_page(client))["cursor"]

    await push_operations(client, build_upsert(build_entry(source), timestamp=1))

    page = await pull_page(client, cursor=cursor)
    assert (len(page["entries"]), page["sources"]) == (1, [])


async def test_a_restored_entry_is_no_longer_reported_as_deleted(client):
    source = build_source()
    entry = build_entry(source)
    await save_records(client, source, entry)
    await push_operations(client, build_operation("deleteEntry", entryId=entry["id"]))

    await save_records(client, entry)

    page = await pull_page(client)
    assert (len(page["entries"]), page["deletedEntryIds"]) == (1, [])
