from concurrent.futures import ThreadPoolExecutor

from tests.sync.helpers import SyncClient, build_task


def test_reader_misses_no_row_of_concurrent_writers(account, server_process):
    writers = [account, SyncClient(server_process, account.token)]
    tasks = [build_task() for _ in range(200)]
    pulled_ids, cursor = [], 0

    with ThreadPoolExecutor(max_workers=4) as pool:
        pushes = [
            pool.submit(writers[index % 2].push_records, task=[task])
            for index, task in enumerate(tasks)
        ]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(push.done() for push in pushes)
            page = account.pull_page(cursor).json()
            pulled_ids += [task["id"] for task in page["records"].get("task", [])]
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(task["id"] for task in tasks)


def test_only_one_of_concurrent_edits_to_a_record_is_accepted(account):
    task = build_task()
    edits = [task | {"updatedAt": 2000 + index} for index in range(4)]

    with ThreadPoolExecutor(max_workers=4) as pool:
        responses = pool.map(lambda edit: account.push_records(task=[edit]), edits)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
