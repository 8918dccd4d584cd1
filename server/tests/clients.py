from contextlib import contextmanager

from earshot.clients import current_client_key


@contextmanager
def use_client_key(client_key):
    token = current_client_key.set(client_key)
    try:
        yield
    finally:
        current_client_key.reset(token)
