"""The public web pages that the app stores require."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.generic import TemplateView
from rest_framework.exceptions import ValidationError

from accounts.serializers import SendCodeSerializer, VerifyCodeSerializer
from accounts.sign_in_codes import send_sign_in_code, verify_sign_in_code
from core.errors import RefusalError, convert_validation_error
from core.validation import validate_data
from privacy.deletion import delete_account


class LegalPageView(TemplateView):
    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(support_email=settings.SUPPORT_EMAIL, **kwargs)


class DeleteAccountPageView(LegalPageView):
    """Deletes an account, also a suspended one, once an emailed code proves ownership."""

    template_name = "privacy/delete_account.html"

    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            return self.render_step(self.submit_step(request))
        except ValidationError as error:
            refusal = convert_validation_error(error)
        except RefusalError as error:
            refusal = error
        return self.render_step("code" if "code" in request.POST else "email", refusal)

    def submit_step(self, request: HttpRequest) -> str:
        """Perform the posted step and return the name of the next one."""
        if "code" not in request.POST:
            email = validate_data(SendCodeSerializer, request.POST)["email"]
            send_sign_in_code(email, ip_address=request.META["REMOTE_ADDR"])
            return "code"
        user = verify_sign_in_code(**validate_data(VerifyCodeSerializer, request.POST))
        delete_account(user.id)
        return "done" if user.role else "no_profile"

    def render_step(self, step: str, refusal: RefusalError | None = None) -> HttpResponse:
        context = self.get_context_data(step=step, form=self.request.POST, refusal=refusal)
        return self.render_to_response(context, status=refusal.status_code if refusal else 200)
