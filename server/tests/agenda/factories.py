import base64
import io
from datetime import timedelta

from PIL import Image

from turnout.agenda import services


def create_session(event, **fields):
    defaults = {
        "title": "Opening keynote",
        "starts_at": event.starts_at,
        "ends_at": event.starts_at + timedelta(minutes=45),
    }
    return services.create_session(event=event, **defaults | fields)


def create_speaker(event, **fields):
    return services.create_speaker(event=event, **{"name": "Mei Tanaka"} | fields)


def post_announcement(event, text="Lunch is served", *, to_signage=True):
    return services.post_announcement(event=event, text=text, to_signage=to_signage)


def encode_image(image=None, image_format="PNG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (40, 60), "teal")).save(output, image_format, **options)
    return base64.b64encode(output.getvalue()).decode()
