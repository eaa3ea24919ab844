"""An SMTP server on the loopback interface that records what it receives. It has no STARTTLS."""

import base64
import email
import email.policy
from socketserver import StreamRequestHandler, TCPServer

from harness.processes import HOST


class FakeSmtpServer(TCPServer):
    def __init__(self):
        super().__init__((HOST, 0), _SmtpHandler)
        self.messages = []
        self.logins = []


class _SmtpHandler(StreamRequestHandler):
    def handle(self):
        self._send_reply("220 Ready")
        for line in self.rfile:
            command, *arguments = line.decode().split()
            match command.upper():
                case "EHLO":
                    self._send_reply("250-localhost\r\n250 AUTH PLAIN")
                case "AUTH":
                    _, username, password = base64.b64decode(arguments[1]).decode().split("\0")
                    self.server.logins.append((username, password))
                    self._send_reply("235 Authenticated")
                case "DATA":
                    self._receive_message()
                case "QUIT":
                    self._send_reply("221 Closing")
                case _:
                    self._send_reply("250 OK")

    def _receive_message(self):
        self._send_reply("354 Send the message")
        content = b"".join(iter(self.rfile.readline, b".\r\n"))
        self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        self._send_reply("250 OK")

    def _send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())
