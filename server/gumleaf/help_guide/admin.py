from django.contrib import admin

from gumleaf.help_guide.models import HelpArticle


@admin.register(HelpArticle)
class HelpArticleAdmin(admin.ModelAdmin[HelpArticle]):
    fields = ["title", "slug", "category", "body", "search_phrases"]
    list_display = ["title", "category"]
    list_filter = ["category"]
    prepopulated_fields = {"slug": ["title"]}
    search_fields = ["title", "body"]
