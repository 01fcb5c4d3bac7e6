from datetime import timedelta

from minoribi.accounts.link_tokens import LINK_LIFETIMES, LINK_PATHS
from minoribi.mail.mailer import MailMessage
from minoribi.mail.models import OutboxMail
from minoribi.templating import TemplateSet

templates = TemplateSet("minoribi.mail")


def compose_message(mail: OutboxMail, recipient: str, token: str, public_url: str) -> MailMessage:
    message_texts = templates.texts[mail.language][mail.purpose]
    variables = {
        "message": message_texts,
        "link": f"{public_url}{LINK_PATHS[mail.purpose]}?token={token}&lang={mail.language}",
        "lifetime_hours": LINK_LIFETIMES[mail.purpose] // timedelta(hours=1),
    }
    return MailMessage(
        recipient=recipient,
        subject=message_texts["subject"],
        text_body=templates.render_template("link_mail.txt", mail.language, **variables),
        html_body=templates.render_template("link_mail.html", mail.language, **variables),
    )
