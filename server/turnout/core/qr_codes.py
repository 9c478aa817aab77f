import io

import segno

QUIET_ZONE_MODULES = 4


def create_qr_code(payload: str) -> segno.QRCode:
    # A fixed mask skips the evaluation of all eight, which takes most of the encoding time.
    return segno.make_qr(payload, error="m", mask=2)


def render_qr_svg(payload: str) -> str:
    return create_qr_code(payload).svg_inline(
        border=QUIET_ZONE_MODULES, dark="#000", light="#fff", omitsize=True
    )


def render_qr_png(payload: str) -> bytes:
    output = io.BytesIO()
    create_qr_code(payload).save(output, kind="png", scale=12, border=QUIET_ZONE_MODULES)
    return output.getvalue()
