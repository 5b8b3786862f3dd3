from rest_framework import serializers

MAX_QUESTION_LENGTH = 2000


class HelpSearchSerializer(serializers.Serializer[None]):
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH)
