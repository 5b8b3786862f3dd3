"""Read by `gunicorn` when it starts in this directory."""

import multiprocessing
import os

wsgi_app = "gumleaf.config.asgi:application"
worker_class = "gumleaf.config.workers.WebWorker"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", multiprocessing.cpu_count()))
# The workers then share the memory of the libraries and the assistant's models.
preload_app = True
# Longer than a load balancer's usual 60 s, so that it never reuses a closed connection.
keepalive = 75
# With one worker for each core, more numeric threads would only compete.
raw_env = ["OMP_NUM_THREADS=1", "OPENBLAS_NUM_THREADS=1"]
control_socket_disable = True
