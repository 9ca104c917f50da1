class ConsoleMailer:
    pass
