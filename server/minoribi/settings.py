from pydantic import BaseModel, Field

from minoribi.accounts.settings import AccountSettings
from minoribi.billing.settings import BillingSettings
from minoribi.database import DatabaseSettings
from minoribi.imports.settings import ImportSettings
from minoribi.jobs.settings import JobSettings
from minoribi.mail.settings import MailSettings
from minoribi.pages.settings import PageSettings
from minoribi.usage.settings import UsageSettings


class Settings(BaseModel):
    """The settings of all domains. A domain that is not passed reads the environment."""

    database: DatabaseSettings = Field(default_factory=DatabaseSettings)
    accounts: AccountSettings = Field(default_factory=AccountSettings)
    billing: BillingSettings = Field(default_factory=BillingSettings)
    imports: ImportSettings = Field(default_factory=ImportSettings)
    jobs: JobSettings = Field(default_factory=JobSettings)
    mail: MailSettings = Field(default_factory=MailSettings)
    pages: PageSettings = Field(default_factory=PageSettings)
    usage: UsageSettings = Field(default_factory=UsageSettings)
