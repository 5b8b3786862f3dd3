import django_filters


class CentreScopeFilter(django_filters.FilterSet):
    centre_id = django_filters.UUIDFilter()
