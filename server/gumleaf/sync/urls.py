from django.urls import path
from inflection import dasherize

from gumleaf.sync.batches import SYNC_RESOURCE_NAMES
from gumleaf.sync.views import HeartbeatView, RemovalView, create_upsert_view

urlpatterns = [path("sync/heartbeat", HeartbeatView.as_view())]
for name in SYNC_RESOURCE_NAMES:
    urlpatterns += [
        path(f"sync/{dasherize(name)}", create_upsert_view(name).as_view()),
        path(f"sync/{dasherize(name)}/remove", RemovalView.as_view(resource_name=name)),
    ]
