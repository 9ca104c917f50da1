from email.message import EmailMessage


class ConsoleMailer:
    """Prints each message to the terminal instead of sending it."""

    def send_message(self, message: EmailMessage) -> None:
        print(
            f"\nTo: {message['To']}\nSubject: {message['Subject']}\n\n{message.get_content()}",
            flush=True,
        )
