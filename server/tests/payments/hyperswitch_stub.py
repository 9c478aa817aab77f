"""An in-memory Hyperswitch, written from its API reference. It records each request."""

import json

import httpx


class HyperswitchStub:
    def __init__(self):
        self.requests = []
        self.resources = {}
        self.refund_status = "pending"
        # Each entry makes one POST take effect and then raise this exception.
        self.errors_after_write = []

    def handle_request(self, request):
        self.requests.append(request)
        if request.method == "GET":
            resource = self.resources.get(request.url.path)
            return httpx.Response(200, json=resource) if resource else build_error(404, "HE_02")
        body = json.loads(request.content)
        path = f"{request.url.path}/{body.get('refund_id', body['payment_id'])}"
        if path in self.resources:
            return build_error(400, "HE_01")
        build_resource = self._build_refund if "refund_id" in body else self._build_payment
        self.resources[path] = build_resource(body)
        if self.errors_after_write:
            raise self.errors_after_write.pop()
        return httpx.Response(200, json=self.resources[path])

    def list_resources(self, prefix):
        return [item for path, item in self.resources.items() if path.startswith(prefix)]

    def _build_payment(self, body):
        link = f"https://pay.example.org/{body['payment_id']}"
        payment_link = {"link": link, "payment_link_id": "plink_1"}
        return body | {"status": "requires_payment_method", "payment_link": payment_link}

    def _build_refund(self, body):
        payment = self.resources[f"/payments/{body['payment_id']}"]
        charge = {"amount": payment["amount"], "currency": payment["currency"]}
        return body | charge | {"status": self.refund_status}


def build_error(status_code, code):
    return httpx.Response(status_code, json={"error": {"type": "invalid_request", "code": code}})
