from minoribi.accounts.jobs import ACCOUNT_JOBS
from minoribi.billing.jobs import BILLING_JOBS
from minoribi.imports.jobs import IMPORT_JOBS
from minoribi.mail.jobs import MAIL_JOBS
from minoribi.usage.jobs import USAGE_JOBS

ALL_JOBS = [*ACCOUNT_JOBS, *BILLING_JOBS, *IMPORT_JOBS, *MAIL_JOBS, *USAGE_JOBS]
