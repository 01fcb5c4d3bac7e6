from minoribi.mail.mailer import MailMessage


class ConsoleMailer:
    def send_message(self, message: MailMessage) -> None:
        heading = f"Mail to {message.recipient}: {message.subject}"
        print(f"\n{heading}\n\n{message.text_body}\n", flush=True)
