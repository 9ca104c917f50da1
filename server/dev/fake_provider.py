class FakeProvider:
    pass
