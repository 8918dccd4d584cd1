async def test_a_fault_applies_only_under_its_path_prefix(stand_in):
    await stand_in.put("/faults", json={"pathPrefix": "/publishers", "kind": "rateLimited"})

    publisher_response = await stand_in.get("/publishers/daily-brief/feed")
    podcast_response = await stand_in.get("/podcasts/morning-tide/feed")

    assert (publisher_response.status_code, podcast_response.status_code) == (429, 200)


async def test_a_fault_on_every_path_can_be_cleared(stand_in):
    await stand_in.put("/faults", json={"pathPrefix": "/", "kind": "serverError"})

    await stand_in.delete("/faults")

    assert (await stand_in.get("/health")).status_code == 200
