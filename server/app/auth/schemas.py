from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.schemas import ApiModel

CODE_LENGTH = 6

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: Email


class VerificationRequest(ApiModel):
    email: Email
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class Session(ApiModel):
    token: str
    user_id: UUID
    email: str
