from datetime import date, timedelta
from typing import Any

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from turnout.core.serializers import MAX_INSTANT, MIN_INSTANT, Serializer, validate_query
from turnout.events.setup_options import list_currencies, list_holidays, list_time_zones

COUNTRY_CODE_PATTERN = r"^[A-Z]{2}$"
MAX_HOLIDAY_RANGE = timedelta(days=2 * 366)


class TimeZoneOptionSerializer(Serializer):
    name = serializers.CharField(help_text="The IANA name, as in Asia/Kolkata.")
    country_code = serializers.CharField(allow_null=True)
    country_name = serializers.CharField(allow_null=True)
    generic_name = serializers.CharField(help_text="As in Pacific Time.")
    aliases = serializers.ListField(child=serializers.CharField(), help_text="Legacy IANA names.")


class CurrencyOptionSerializer(Serializer):
    code = serializers.CharField()
    name = serializers.CharField()
    country_codes = serializers.ListField(child=serializers.CharField())


class SetupOptionsSerializer(Serializer):
    time_zones = TimeZoneOptionSerializer(many=True)
    currencies = CurrencyOptionSerializer(many=True)


class HolidayQuerySerializer(Serializer):
    country_code = serializers.RegexField(COUNTRY_CODE_PATTERN)
    first_day = serializers.DateField()
    last_day = serializers.DateField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        first_day, last_day = attrs["first_day"], attrs["last_day"]
        is_ordered = MIN_INSTANT.date() <= first_day <= last_day < MAX_INSTANT.date()
        if not is_ordered or last_day - first_day > MAX_HOLIDAY_RANGE:
            raise serializers.ValidationError(
                "lastDay must be 0 to 732 days after firstDay, within the years 1970 to 2199."
            )
        return attrs


class HolidaySerializer(Serializer):
    date = serializers.DateField()
    name = serializers.CharField()


class SetupOptionsView(APIView):
    @extend_schema(responses=SetupOptionsSerializer)
    def get(self, request: Request) -> Response:
        options = {"time_zones": list_time_zones(), "currencies": list_currencies()}
        return Response(SetupOptionsSerializer(options).data)


class HolidayListView(APIView):
    @extend_schema(
        parameters=[
            OpenApiParameter("countryCode", str, required=True, pattern=COUNTRY_CODE_PATTERN),
            OpenApiParameter("firstDay", date, required=True),
            OpenApiParameter("lastDay", date, required=True),
        ],
        responses=HolidaySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Return a country's nationwide public holidays in a range of days."""
        holidays = list_holidays(**validate_query(request, HolidayQuerySerializer))
        return Response(HolidaySerializer(holidays, many=True).data)
