from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from gumleaf.common.serializers import (
    get_list_serializer,
    get_serializer,
    serialize_schema,
    serialize_schemas,
)
from gumleaf.help_guide.markdown import render_html
from gumleaf.help_guide.models import HelpArticle
from gumleaf.help_guide.schemas import HelpAnswer, HelpSource
from gumleaf.help_guide.selectors import answer_question, list_sources
from gumleaf.help_guide.serializers import HelpSearchSerializer

ARTICLE_CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'self'; img-src 'self' https:"


class HelpSearchView(APIView):
    @extend_schema(parameters=[HelpSearchSerializer], responses=get_serializer(HelpAnswer))
    def get(self, request: Request) -> Response:
        query = HelpSearchSerializer().run_validation(request.query_params)
        return Response(serialize_schema(answer_question(query["question"])))


class HelpArticleListView(APIView):
    @extend_schema(responses=get_list_serializer(HelpSource))
    def get(self, request: Request) -> Response:
        return Response(serialize_schemas(list_sources()))


@require_safe
def render_index_page(request: HttpRequest) -> HttpResponse:
    return render(request, "help_guide/index.html", {"sources": list_sources()})


@require_safe
def render_article_page(request: HttpRequest, slug: str) -> HttpResponse:
    article = HelpArticle.objects.filter(slug=slug).first()
    if article is None:
        # A stored chat answer can link to an article that has since been deleted.
        return redirect("help_index")
    context = {"article": article, "body_html": render_html(article.body)}
    response = render(request, "help_guide/article.html", context)
    response["Content-Security-Policy"] = ARTICLE_CONTENT_SECURITY_POLICY
    return response
