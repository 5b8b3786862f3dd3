from django.urls import path

from gumleaf.help_guide import views

urlpatterns = [
    path("help/search", views.HelpSearchView.as_view()),
    path("help/articles", views.HelpArticleListView.as_view()),
    path("guide", views.render_index_page, name="help_index"),
    path("guide/<slug:slug>", views.render_article_page, name="help_article"),
]
