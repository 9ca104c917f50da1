import re


class RecordingMailer:
    def __init__(self):
        self.messages = []
        self.error = None

    def send_message(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)

    def get_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()


def get_error(response):
    return response.status_code, response.json()["error"]
