import threading

import pytest
from pydantic import SecretStr

from app.guide.content import GUIDE_LIBRARY
from app.integrations.language_model import ChatCompletionsProvider, get_text_provider
from dev.canned_model import CannedBehaviour, create_server


@pytest.fixture
def library(session):
    return GUIDE_LIBRARY.get(session)


@pytest.fixture
def model(app):
    """Points the API at a local chat-completions server, and yields what controls that server."""
    behaviour = CannedBehaviour()
    server = create_server(behaviour)
    threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    base_url = f"http://127.0.0.1:{server.server_port}/v1"
    behaviour.provider = ChatCompletionsProvider(base_url, "test-model", SecretStr("test-key"), 9)
    app.dependency_overrides[get_text_provider] = lambda: behaviour.provider
    yield behaviour
    del app.dependency_overrides[get_text_provider]
    behaviour.is_responding.set()
    server.shutdown()
    server.server_close()
