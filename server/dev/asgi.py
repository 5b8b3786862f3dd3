from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler

from dev.faults import FaultMiddleware
from gumleaf.config.asgi import application as production_application

application = FaultMiddleware(ASGIStaticFilesHandler(production_application))
