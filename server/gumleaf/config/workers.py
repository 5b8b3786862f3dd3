from uvicorn_worker import UvicornWorker


class WebWorker(UvicornWorker):
    CONFIG_KWARGS = {
        **UvicornWorker.CONFIG_KWARGS,
        "lifespan": "off",
        # The only frame that a client sends is its token.
        "ws_max_size": 4096,
        # Events are tiny, and compression keeps large buffers for each socket.
        "ws_per_message_deflate": False,
    }
