from minoribi.mail.mailer import MailMessage


class ConsoleMailer:
    def send_message(self, message: MailMessage) -> None:
        print(message, flush=True)
