from rest_framework import serializers

from turnout.core.serializers import Serializer
from turnout.passes.links import build_batch_url
from turnout.passes.models import BadgeBatch, BadgeSize


class BadgeOptionsSerializer(Serializer):
    size = serializers.ChoiceField(BadgeSize.choices, default=BadgeSize.CARD)


class BadgeLinksSerializer(Serializer):
    pdf_url = serializers.CharField()
    print_url = serializers.CharField()
    home_print_url = serializers.CharField()


class BadgeBatchSerializer(Serializer):
    size = serializers.ChoiceField(BadgeSize.choices)
    status = serializers.ChoiceField(BadgeBatch.Status.choices)
    total_count = serializers.IntegerField()
    rendered_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    pdf_url = serializers.SerializerMethodField()

    def get_pdf_url(self, batch: BadgeBatch) -> str | None:
        return build_batch_url(batch) if batch.status == BadgeBatch.Status.READY else None


class BadgeOverviewSerializer(Serializer):
    badge_count = serializers.IntegerField()
    batch = BadgeBatchSerializer(allow_null=True)
