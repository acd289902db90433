def test_health_is_ok_while_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}
