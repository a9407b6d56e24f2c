"""An aiosmtpd server that wants a sign-in, and prints each sign-in and mail as JSON: mailServer.py PORT [CERT KEY]"""

import json
import signal
import ssl
import sys
from email import message_from_bytes

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult


def report(**facts):
    print(json.dumps(facts), flush=True)


def sign_in(_server, session, _envelope, _mechanism, credentials):
    password = credentials.password.decode()
    report(user=credentials.login.decode(), password=password, tls=session.ssl is not None)
    return AuthResult(success=password == "open sesame", handled=False)


class Mailbox:
    async def handle_DATA(self, _server, _session, envelope):
        report(to=envelope.rcpt_tos, subject=message_from_bytes(envelope.content)["subject"])
        return "250 OK"


port, *certificate = sys.argv[1:]
tls = None
if certificate:
    tls = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls.load_cert_chain(*certificate)

# It would take a password in clear, so that only the client can prevent that.
Controller(
    Mailbox(),
    hostname="127.0.0.1",
    port=int(port),
    server_hostname="mail.example.org",
    tls_context=tls,
    authenticator=sign_in,
    auth_required=True,
    auth_require_tls=False,
).start()
print("listening", flush=True)
signal.pause()
