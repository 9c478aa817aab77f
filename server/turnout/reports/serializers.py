from rest_framework import serializers

from turnout.core.serializers import Serializer
from turnout.events.models import AttendanceMode
from turnout.reports.exports import TABLE_BUILDERS
from turnout.surveys.models import QuestionKind


class ReportCountsSerializer(Serializer):
    registered_count = serializers.IntegerField(help_text="Attendees who hold a seat.")
    attended_count = serializers.IntegerField(help_text="At the venue or online, each once.")
    at_venue_count = serializers.IntegerField()
    online_count = serializers.IntegerField(help_text="Joined online and were not at the venue.")
    no_show_count = serializers.IntegerField()
    walk_in_count = serializers.IntegerField()
    rate = serializers.FloatField(allow_null=True, help_text="attendedCount / registeredCount.")


class ReportModeSerializer(Serializer):
    mode = serializers.ChoiceField(AttendanceMode.choices, help_text="The mode of the ticket.")
    counts = ReportCountsSerializer()


class ReportTicketTypeSerializer(ReportModeSerializer):
    ticket_type_id = serializers.UUIDField()
    name = serializers.CharField()


class ReportAttendanceSerializer(Serializer):
    total = ReportCountsSerializer()
    by_mode = ReportModeSerializer(many=True)
    by_ticket_type = ReportTicketTypeSerializer(many=True)


class ReportPeriodSerializer(Serializer):
    starts_at = serializers.DateTimeField()
    count = serializers.IntegerField()


class ReportRegistrationBucketSerializer(ReportPeriodSerializer):
    cumulative_count = serializers.IntegerField()


class ReportRegistrationsSerializer(Serializer):
    bucket_minutes = serializers.IntegerField()
    buckets = ReportRegistrationBucketSerializer(many=True)
    busiest_day = ReportPeriodSerializer(allow_null=True)


class ReportArrivalBucketSerializer(Serializer):
    starts_at = serializers.DateTimeField()
    at_venue_count = serializers.IntegerField()
    online_count = serializers.IntegerField()


class ReportArrivalsSerializer(Serializer):
    bucket_minutes = serializers.IntegerField()
    buckets = ReportArrivalBucketSerializer(many=True)
    busiest_quarter_hour = ReportPeriodSerializer(allow_null=True)
    before_start_count = serializers.IntegerField()


class ReportAmountsSerializer(Serializer):
    gross_cents = serializers.IntegerField()
    refunded_cents = serializers.IntegerField()
    net_cents = serializers.IntegerField()


class ReportTicketRevenueSerializer(ReportAmountsSerializer):
    ticket_type_id = serializers.UUIDField(allow_null=True, help_text="Null for deleted types.")
    name = serializers.CharField(allow_null=True)
    payer_count = serializers.IntegerField(help_text="People with a payment that is not refunded.")


class ReportRevenueSerializer(ReportAmountsSerializer):
    currency = serializers.CharField()
    by_ticket_type = ReportTicketRevenueSerializer(many=True)
    unpaid_count = serializers.IntegerField(help_text="Seat holders who still have to pay.")
    outstanding_cents = serializers.IntegerField()


class ReportNpsDistributionSerializer(Serializer):
    score_counts = serializers.ListField(
        child=serializers.IntegerField(), help_text="Indexed by score, from 0 to 10."
    )
    detractor_count = serializers.IntegerField()
    passive_count = serializers.IntegerField()
    promoter_count = serializers.IntegerField()


class ReportNpsSerializer(Serializer):
    response_count = serializers.IntegerField()
    min_response_count = serializers.IntegerField()
    score = serializers.IntegerField(allow_null=True, help_text="Null below minResponseCount.")
    distribution = ReportNpsDistributionSerializer(allow_null=True)


class ReportAnswerCountSerializer(Serializer):
    value = serializers.CharField()
    count = serializers.IntegerField()


class ReportQuestionSerializer(Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(QuestionKind.choices)
    text = serializers.CharField()
    is_removed = serializers.BooleanField()
    answer_count = serializers.IntegerField()
    average_rating = serializers.FloatField(allow_null=True)
    value_counts = ReportAnswerCountSerializer(many=True)
    recent_texts = serializers.ListField(
        child=serializers.CharField(), help_text="The latest 20. The survey export has them all."
    )


class ReportSponsorSerializer(Serializer):
    sponsor_id = serializers.UUIDField()
    name = serializers.CharField()
    lead_count = serializers.IntegerField()
    average_rating = serializers.FloatField(allow_null=True)


class ReportSerializer(Serializer):
    generated_at = serializers.DateTimeField()
    attendance = ReportAttendanceSerializer()
    registrations = ReportRegistrationsSerializer()
    arrivals = ReportArrivalsSerializer()
    duplicate_scan_count = serializers.IntegerField()
    revenue = ReportRevenueSerializer()
    nps = ReportNpsSerializer()
    questions = ReportQuestionSerializer(many=True)
    leads = ReportSponsorSerializer(many=True)


class ReportExportQuerySerializer(Serializer):
    part = serializers.ChoiceField(list(TABLE_BUILDERS))
